import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { EditorMode } from '@core/roadbook/draft';
import { useApp } from '@state/context';
import type { EditorSource } from '@state/editor/drafts';
import { createEditor } from '@state/editor/editor';
import { useRiddenRoadbookId } from '@state/useRiddenRoadbookId';
import { useStored } from '@state/useStored';
import { Button } from '@ui/Button';
import { Loaded, Message } from '@ui/Message';
import { Header, Screen } from '@ui/Screen';

import { AutomaticEditor } from './AutomaticEditor';
import { EditorBar } from './EditorBar';
import { ManualEditor } from './ManualEditor';
import { WaypointForm, type FormTarget } from './WaypointForm';

export function EditorScreen() {
  const { id, mode = 'manual' } = useLocalSearchParams<{ id: string; mode?: EditorMode }>();
  const stored = useStored(useApp().drafts.readSource, id);
  const isRidden = useRiddenRoadbookId() === id;

  const header = <Header title="Edit" onBack={router.back} />;
  if (isRidden) {
    return (
      <Screen>
        {header}
        <Message title="A ride is under way" detail="Stop it before you edit its roadbook.">
          <Button kind="filled" label="Go to ride" onPress={() => router.replace('/ride')} />
        </Message>
      </Screen>
    );
  }
  return (
    <Screen>
      <Loaded data={stored} headerMeanwhile={header}>
        {(source) => <OpenEditor source={source} mode={mode} />}
      </Loaded>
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
