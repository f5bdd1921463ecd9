import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { EditorMode } from '@core/roadbook/draft';
import { useApp } from '@state/context';
import type { EditorSource } from '@state/editor/drafts';
import { createEditor } from '@state/editor/editor';
import { useStored } from '@state/useStored';
import { Loaded } from '@ui/Message';
import { Screen } from '@ui/Screen';

import { AutomaticEditor } from './AutomaticEditor';
import { EditorBar } from './EditorBar';
import { ManualEditor } from './ManualEditor';
import { WaypointForm, type FormTarget } from './WaypointForm';

export function EditorScreen() {
  const { id, mode = 'manual' } = useLocalSearchParams<{ id: string; mode?: EditorMode }>();
  const stored = useStored(useApp().drafts.readSource, id);
  return (
    <Screen>
      <Loaded data={stored}>{(source) => <OpenEditor source={source} mode={mode} />}</Loaded>
    </Screen>
  );
}

function OpenEditor({ source, mode }: { source: EditorSource; mode: EditorMode }) {
  const { drafts, services } = useApp();
  const [editor] = useState(() => createEditor(drafts, source, mode, services.clock.now()));
  const [form, setForm] = useState<FormTarget | null>(null);
  const isAutomatic = useStore(editor.store, ({ draft }) => draft.mode === 'automatic');
  const Body = isAutomatic ? AutomaticEditor : ManualEditor;
  return (
    <>
      <EditorBar editor={editor} />
      <Body editor={editor} openForm={setForm} />
      {form && <WaypointForm editor={editor} target={form} onClose={() => setForm(null)} />}
    </>
  );
}
