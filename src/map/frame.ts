import { createContext, type ComponentType, type Ref } from 'react';

export interface FrameHandle {
  post(json: string): void;
}

export interface FrameProps {
  ref: Ref<FrameHandle>;
  onMessage: (json: string) => void;
  /** The page could not be shown. */
  onError: () => void;
}

/** Shows the Leaflet page, and carries messages to and from it. The entry point chooses one. */
export type MapFrame = ComponentType<FrameProps>;

export const MapFrameContext = createContext<{ Frame: MapFrame } | null>(null);
