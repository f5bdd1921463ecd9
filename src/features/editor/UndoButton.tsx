import { useStore } from 'zustand';

import type { Editor } from '@state/editor/editor';
import { RoundButton } from '@ui/RoundButton';

export function UndoButton({ editor }: { editor: Editor }) {
  const canUndo = useStore(editor.store, ({ history }) => history.length > 0);
  return <RoundButton icon="undo-variant" label="Undo" disabled={!canUndo} onPress={editor.undo} />;
}
