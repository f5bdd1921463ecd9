import { router } from 'expo-router';

import type { Roadbook } from '@core/roadbook/roadbook';
import { useApp } from '@state/context';
import type { Action } from '@state/useAction';
import { useRiddenRoadbookId } from '@state/useRiddenRoadbookId';
import type { RowAction } from '@ui/ActionRow';
import { Menu } from '@ui/Menu';
import { ConfirmDelete } from '@ui/RoadbookSheets';
import { RoundButton } from '@ui/RoundButton';
import { useSheet } from '@ui/useSheet';

import { useExport } from './useExport';

export function RoadbookActions({ roadbook, action }: { roadbook: Roadbook; action: Action }) {
  const { id, name } = roadbook;
  const { library } = useApp();
  const isRidden = useRiddenRoadbookId() === id;
  const exporting = useExport(id, action);
  const menu = useSheet();
  const deletion = useSheet();

  const remove = () =>
    action.run('The roadbook was not deleted.', async () => {
      await library.remove(id);
      router.back();
    });

  const reverse = () =>
    action.run('The copy was not made.', async () => {
      router.replace(`/roadbook/${await library.addReversed(id)}`);
    });

  const actions: RowAction[] = [
    ...exporting.actions,
    { icon: 'swap-horizontal', label: 'Make a reversed copy', onPress: reverse },
    {
      icon: 'trash-can-outline',
      label: 'Delete roadbook',
      destructive: true,
      onPress: deletion.open,
    },
  ];

  return (
    <>
      <RoundButton
        icon="pencil-outline"
        label="Edit"
        onPress={() => router.push(`/editor/${id}`)}
      />
      <RoundButton icon="dots-vertical" label="More actions" onPress={menu.open} />
      <Menu {...menu.props} title={name} actions={actions} />
      {exporting.receipt}
      <ConfirmDelete
        {...deletion.props}
        name={name}
        isRidden={isRidden}
        onDelete={remove}
        onGoToRide={() => router.push('/ride')}
      />
    </>
  );
}
