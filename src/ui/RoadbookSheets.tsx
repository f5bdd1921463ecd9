import { Confirm } from './Confirm';
import type { SheetProps } from './useSheet';

interface RefusalProps extends SheetProps {
  onGoToRide: () => void;
}

/** Refuses something that cannot be done during a ride, and links to the ride. */
export function RideUnderWay({
  refused,
  onGoToRide,
  ...sheet
}: RefusalProps & { refused: string }) {
  return (
    <Confirm
      {...sheet}
      title="A ride is under way"
      text={`Stop it before you ${refused}.`}
      confirmLabel="Go to ride"
      onConfirm={onGoToRide}
    />
  );
}

interface DeleteProps extends RefusalProps {
  name: string;
  isRidden: boolean;
  onDelete: () => void;
}

export function ConfirmDelete({ name, isRidden, onDelete, onGoToRide, ...sheet }: DeleteProps) {
  if (isRidden)
    return <RideUnderWay {...sheet} refused="delete its roadbook" onGoToRide={onGoToRide} />;
  return (
    <Confirm
      {...sheet}
      destructive
      title={`Delete “${name}”?`}
      text="Its waypoints, saved rides and offline map go with it. This cannot be undone."
      confirmLabel="Delete for good"
      onConfirm={onDelete}
    />
  );
}
