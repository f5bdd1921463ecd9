import { router } from 'expo-router';
import { FlatList } from 'react-native';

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

export function RoadbooksScreen() {
  const { library } = useApp();
  const stored = useStored(library.list);
  const addMenu = useSheet();

  const importFile = () => router.push('/import');
  const waysToAdd: RowAction[] = [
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
          roadbooks.length === 0 ? (
            <Message title="No roadbooks yet. Import a GPX/KML or create one.">
              <Button
                kind="filled"
                icon="file-import-outline"
                label="Import"
                onPress={importFile}
              />
            </Message>
          ) : (
            <>
              <ReturnToRide roadbooks={roadbooks} />
              <FlatList
                data={roadbooks}
                renderItem={({ item }) => <RoadbookCard roadbook={item} />}
                contentContainerStyle={pagePadding}
              />
            </>
          )
        }
      </Loaded>
      <Menu {...addMenu.props} title="Add a roadbook" actions={waysToAdd} />
    </Screen>
  );
}
