/** A failure that we expect, with the words to show for it. */
export interface Refusal {
  ok: false;
  message: string;
}

export type Result<T> = { ok: true; value: T } | Refusal;

export function accept<T>(value: T): Result<T> {
  return { ok: true, value };
}

export function refuse(message: string): Refusal {
  return { ok: false, message };
}

export function refusalText(result: Result<unknown>): string | undefined {
  return result.ok ? undefined : result.message;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** The cause of a failure, for the user. The systems have many ways to say that a disk is full. */
export function causeOf(error: unknown): string {
  const message = messageOf(error);
  const isDiskFull = /disk is full|ENOSPC|no space left|(enough|out of) space/i.test(message);
  return isDiskFull ? 'The phone’s storage is full.' : message;
}

/** Something that is being read from storage. */
export type Loadable<T> =
  | { status: 'loading' }
  | { status: 'failed'; cause: string; retry: () => void }
  | { status: 'ready'; value: T };
