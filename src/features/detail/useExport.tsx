import { useState } from 'react';

import type { GpxFile } from '@core/ports/files';
import { useApp } from '@state/context';
import type { Action } from '@state/useAction';
import type { RowAction } from '@ui/ActionRow';
import { Button } from '@ui/Button';
import { Column } from '@ui/layout';
import { pagePadding } from '@ui/Screen';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';

/** The menu's ways to send a roadbook out, and the sheet that says where a copy was saved. */
export function useExport(roadbookId: string, action: Action) {
  const { library, services } = useApp();
  const { mail, share, saveToFolder, saveForComputer } = services.outbox;
  const [savedName, setSavedName] = useState<string | null>(null);
  const close = () => setSavedName(null);

  const sendBy = (send: (file: GpxFile) => Promise<string | null | void>) => () =>
    action.run('The roadbook was not exported.', async () => {
      setSavedName((await send(await library.exportGpx(roadbookId))) ?? null);
    });

  const actions: RowAction[] = [
    { icon: 'email-outline', label: 'Send by mail', onPress: sendBy(mail) },
    { icon: 'share-variant-outline', label: 'Share', onPress: sendBy(share) },
    { icon: 'folder-download-outline', label: 'Export to Files', onPress: sendBy(saveToFolder) },
  ];
  if (saveForComputer) {
    actions.push({
      icon: 'laptop',
      label: 'Export for a computer',
      detail: 'Shows under Waybead in Finder or iTunes',
      onPress: sendBy(saveForComputer),
    });
  }

  const receipt = savedName !== null && (
    <Sheet visible title="Exported" onClose={close}>
      <Column style={pagePadding}>
        <Text>{`Saved as ${savedName}`}</Text>
        <Button kind="filled" label="Done" onPress={close} />
      </Column>
    </Sheet>
  );

  return { actions, receipt };
}
