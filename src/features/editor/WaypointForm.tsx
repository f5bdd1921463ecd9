import { useState } from 'react';
import { Platform } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Axis } from '@core/roadbook/coordinates';
import { nextWaypointName } from '@core/roadbook/draft';
import {
  blankFields,
  checkWaypointForm,
  degreesText,
  fieldsOf,
  type WaypointFields,
} from '@core/roadbook/waypointForm';
import type { Editor } from '@state/editor/editor';
import { Field } from '@ui/Field';
import { Notice } from '@ui/Notice';
import { RoundButton } from '@ui/RoundButton';

import { FormModal } from './FormModal';

/** Both have a minus sign, letters and digits. The number pads lack one or another. */
const COORDINATE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

const FORMATS_HINT =
  'Type 48.8584, N 48° 51.502 or 48°51′30″N, or paste a whole pair into one field.';

export interface FormTarget {
  /** One past the end adds a waypoint by its coordinates. */
  seq: number;
  /** The waypoint was marked just now, and is fine as it is. */
  isSkippable?: boolean;
}

interface Props {
  editor: Editor;
  target: FormTarget;
  onClose: () => void;
}

export function WaypointForm({ editor, target: { seq, isSkippable }, onClose }: Props) {
  const { draft } = editor.store.getState();
  const original = draft.waypoints[seq];
  const [initial] = useState(() =>
    original ? fieldsOf(original) : blankFields(nextWaypointName(draft)),
  );
  const [fields, setFields] = useState(initial);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const { place, position, pairIn, errors } = checkWaypointForm(fields, original);
  const hasTyped = !shallow(fields, initial);

  const bind = (key: keyof WaypointFields) => ({
    value: fields[key],
    onChangeText: (text: string) => setFields((current) => ({ ...current, [key]: text })),
  });

  function coordinateField(axis: Axis, label: string) {
    if (position && pairIn && pairIn !== axis) {
      return <Field label={label} {...bind(axis)} value={degreesText(position[axis])} readOnly />;
    }
    const error = fields[axis] !== '' || hasTriedToSave ? errors[axis] : undefined;
    return (
      <Field
        label={label}
        {...bind(axis)}
        keyboardType={COORDINATE_KEYBOARD}
        autoCorrect={false}
        error={error}
      />
    );
  }

  function done(): void {
    setHasTriedToSave(true);
    if (!place) return;
    if (!original) editor.add(place);
    else if (hasTyped) editor.change(seq, place);
    onClose();
  }

  function remove(): void {
    onClose();
    editor.remove(seq);
  }

  const result = position && `Position: ${degreesText(position.lat)}, ${degreesText(position.lon)}`;

  return (
    <FormModal
      title={`Waypoint ${seq + 1}`}
      headerAction={
        original && (
          <RoundButton icon="trash-can-outline" label="Remove this waypoint" onPress={remove} />
        )
      }
      closeLabel={isSkippable ? 'Skip' : 'Cancel'}
      hasTyped={hasTyped}
      onDone={done}
      onClose={onClose}
    >
      <Field label="Name" {...bind('name')} selectTextOnFocus={!hasTyped} error={errors.name} />
      {draft.mode === 'manual' && coordinateField('lat', 'Latitude')}
      {draft.mode === 'manual' && coordinateField('lon', 'Longitude')}
      <Notice tone="textSoft" text={result ?? FORMATS_HINT} />
      <Field label="Description" multiline {...bind('description')} />
      <Field label="Comments" multiline {...bind('comments')} />
    </FormModal>
  );
}
