export type Stop = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface Visibility {
  isInBackground(): boolean;
  watch(onChange: (isInBackground: boolean) => void): Stop;
}
