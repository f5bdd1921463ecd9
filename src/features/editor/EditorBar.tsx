import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Editor } from '@state/editor/editor';
import { useAction } from '@state/useAction';
import { Button } from '@ui/Button';
import { Confirm } from '@ui/Confirm';
import { Icon } from '@ui/Icon';
import { Column, Row } from '@ui/layout';
import { Notice } from '@ui/Notice';
import { RoundButton } from '@ui/RoundButton';
import { Text } from '@ui/Text';
import { radius, space, touch } from '@ui/theme/tokens';
import { Touchable } from '@ui/Touchable';
import { useSheet } from '@ui/useSheet';

import { RoadbookForm } from './RoadbookForm';

export function EditorBar({ editor }: { editor: Editor }) {
  const { draft, hasChanges, problem } = useStore(editor.store);
  const navigation = useNavigation();
  const action = useAction();
  const naming = useSheet();
  const leaving = useSheet();
  const error = action.error ?? problem;

  // Close, Android's back button and iOS's swipe all come through here.
  usePreventRemove(hasChanges, ({ data }) => {
    // Save and Discard leave before the next render has lifted the guard.
    if (editor.store.getState().hasChanges) leaving.open();
    else navigation.dispatch(data.action);
  });

  const save = () =>
    action.run('The roadbook was not saved.', async () => {
      await editor.save();
      if (editor.isNew) router.replace(`/roadbook/${draft.id}`);
      else router.back();
    });

  const discard = () =>
    action.run('The changes were not discarded.', () => editor.discard().then(router.back));

  return (
    <>
      <Column gap="s" style={styles.bar}>
        <Row gap="xs">
          <RoundButton icon="close" label="Close" onPress={router.back} />
          <Touchable
            aria-label={`Rename ${draft.name}`}
            onPress={naming.open}
            style={styles.name}
            contentStyle={styles.nameContent}
          >
            <Text variant="strong" numberOfLines={2} capped style={styles.nameText}>
              {draft.name}
            </Text>
            <Icon name="pencil-outline" size={18} tone="textSoft" />
          </Touchable>
          <Button
            // In the automatic editor, "Mark point" is the filled action.
            kind={draft.mode === 'manual' ? 'filled' : 'outlined'}
            size="target"
            label="Save"
            disabled={draft.waypoints.length === 0}
            busy={action.isBusy}
            onPress={save}
          />
        </Row>
        {error && <Notice tone="danger" text={error} />}
      </Column>
      {naming.props.visible && <RoadbookForm editor={editor} onClose={naming.props.onClose} />}
      <Confirm
        {...leaving.props}
        destructive
        title="Leave without saving?"
        text="Your changes to this roadbook will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discard}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.s },
  name: { flex: 1, borderRadius: radius.thumbnail },
  nameContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: touch.target,
  },
  nameText: { flexShrink: 1 },
});
