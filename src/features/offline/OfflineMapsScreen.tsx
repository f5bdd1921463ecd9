import { router } from 'expo-router';
import { FlatList } from 'react-native';

import { useApp } from '@state/context';
import { useStored } from '@state/useStored';
import { Button } from '@ui/Button';
import { Loaded, Message } from '@ui/Message';
import { Header, pagePadding, Screen } from '@ui/Screen';

import { PackCard } from './PackCard';

export function OfflineMapsScreen() {
  const stored = useStored(useApp().library.list);
  return (
    <Screen>
      <Header title="Offline maps" onBack={router.back} />
      <Loaded data={stored}>
        {(roadbooks) =>
          roadbooks.length === 0 ? (
            <Message
              title="No offline maps yet"
              detail="Each map covers one roadbook, so add a roadbook first."
            >
              <Button kind="filled" label="Go to roadbooks" onPress={() => router.dismissTo('/')} />
            </Message>
          ) : (
            <FlatList
              data={roadbooks}
              // Each card without a pack works out an estimate.
              initialNumToRender={4}
              windowSize={3}
              renderItem={({ item }) => <PackCard roadbook={item} />}
              contentContainerStyle={pagePadding}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
