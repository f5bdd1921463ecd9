import { router } from 'expo-router';
import { FlatList } from 'react-native';

import type { EditorMode } from '@core/roadbook/draft';
import { useApp } from '@state/context';
import { useStored } from '@state/useStored';
import type { RowAction } from '@ui/ActionRow';
import { Button } from '@ui/Button';
import { Menu } from '@ui/Menu';
import { Loaded, Message } from '@ui/Message';
import { RoundButton } from '@ui/RoundButton';
import { Header, pagePadding, Screen } from '@ui/Screen';
import { useSheet } from '@ui/useSheet';

import { Contours } from './Contours';
import { ReturnToRide } from './ReturnToRide';
import { RoadbookCard } from './RoadbookCard';
import { UnfinishedWork } from './UnfinishedWork';

export function RoadbooksScreen() {
  const { library, drafts, services } = useApp();
  const stored = useStored(library.list);
  const storedDrafts = useStored(drafts.list);
  const unfinished = storedDrafts.status === 'ready' ? storedDrafts.value : [];
  const addMenu = useSheet();
  const createMenu = useSheet();

  const create = (mode: EditorMode) => router.push(`/editor/${services.newId()}?mode=${mode}`);
  const waysToCreate: RowAction[] = [
    {
      icon: 'map-marker-plus-outline',
      label: 'New manual',
      detail: 'Place waypoints on a map, or type coordinates',
      onPress: () => create('manual'),
    },
    {
      icon: 'crosshairs-gps',
      label: 'New automatic',
      detail: 'Mark waypoints where you stand',
      onPress: () => create('automatic'),
    },
  ];

  const importFile = () => router.push('/import');
  const waysToAdd: RowAction[] = [
    ...waysToCreate,
    {
      icon: 'file-import-outline',
      label: 'Import file',
      detail: 'GPX, KML or KMZ',
      onPress: importFile,
    },
  ];

  return (
    <Screen>
      <Contours />
      <Header title="Roadbooks">
        <RoundButton icon="plus" label="Add a roadbook" onPress={addMenu.open} />
        <RoundButton icon="cog-outline" label="Settings" onPress={() => router.push('/settings')} />
      </Header>
      <Loaded data={stored}>
        {(roadbooks) =>
          roadbooks.length + unfinished.length === 0 ? (
            <Message title="No roadbooks yet. Import a GPX/KML or create one.">
              <Button
                kind="filled"
                icon="file-import-outline"
                label="Import"
                onPress={importFile}
              />
              <Button icon="plus" label="Create" onPress={createMenu.open} />
            </Message>
          ) : (
            <>
              <ReturnToRide roadbooks={roadbooks} />
              <FlatList
                data={roadbooks}
                ListHeaderComponent={
                  unfinished.length > 0 ? <UnfinishedWork drafts={unfinished} /> : null
                }
                renderItem={({ item }) => <RoadbookCard roadbook={item} />}
                contentContainerStyle={pagePadding}
              />
            </>
          )
        }
      </Loaded>
      <Menu {...addMenu.props} title="Add a roadbook" actions={waysToAdd} />
      <Menu {...createMenu.props} title="Create a roadbook" actions={waysToCreate} />
    </Screen>
  );
}
