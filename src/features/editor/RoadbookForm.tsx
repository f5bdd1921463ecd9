import { useState } from 'react';

import { refusalText } from '@core/result';
import { checkName } from '@core/roadbook/names';
import { MAX_ROADBOOK_NAME_LENGTH } from '@core/roadbook/roadbook';
import type { Editor } from '@state/editor/editor';
import { Field } from '@ui/Field';

import { FormModal } from './FormModal';

export function RoadbookForm({ editor, onClose }: { editor: Editor; onClose: () => void }) {
  const { draft } = editor.store.getState();
  const [name, setName] = useState(draft.name);
  const [description, setDescription] = useState(draft.description);
  const checked = checkName(name, MAX_ROADBOOK_NAME_LENGTH);
  const hasTyped = name !== draft.name || description !== draft.description;

  function done(): void {
    if (!checked.ok) return;
    if (hasTyped) editor.describe(checked.value, description.trim());
    onClose();
  }

  return (
    <FormModal
      title="Name and description"
      closeLabel="Cancel"
      hasTyped={hasTyped}
      onDone={done}
      onClose={onClose}
    >
      <Field label="Name" value={name} onChangeText={setName} error={refusalText(checked)} />
      <Field label="Description" multiline value={description} onChangeText={setDescription} />
    </FormModal>
  );
}
