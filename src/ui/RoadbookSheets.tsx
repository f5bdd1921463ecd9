import { Confirm } from './Confirm';
import type { SheetProps } from './useSheet';

export function ConfirmDelete(props: SheetProps & { name: string; onConfirm: () => void }) {
  return (
    <Confirm
      {...props}
      destructive
      title={`Delete “${props.name}”?`}
      text="Its waypoints, saved rides and offline map go with it. This cannot be undone."
      confirmLabel="Delete for good"
    />
  );
}

/** Refuses something that cannot be done during a ride, and links to the ride. */
export function RideUnderWay(props: SheetProps & { refused: string; onConfirm: () => void }) {
  return (
    <Confirm
      {...props}
      title="A ride is under way"
      text={`Stop it before you ${props.refused}.`}
      confirmLabel="Go to ride"
    />
  );
}
