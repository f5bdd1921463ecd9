import { router, useLocalSearchParams } from 'expo-router';
import { ScrollView } from 'react-native';

import { useApp } from '@state/context';
import { useStored } from '@state/useStored';
import { Loaded } from '@ui/Message';
import { Header, pagePadding, Screen } from '@ui/Screen';
import { Text } from '@ui/Text';

import { PackCard } from './PackCard';

/** The offline map of one roadbook. */
export function PackScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useStored(useApp().library.read, id);
  return (
    <Screen>
      <Header title="Offline map" onBack={router.back} />
      <Loaded data={stored}>
        {(roadbook) => (
          <ScrollView contentContainerStyle={pagePadding}>
            <PackCard roadbook={roadbook} isAlone />
            <Text variant="caption" tone="textSoft">
              Downloads carry on while you use other screens, as long as Waybead stays open. The
              arrow and the measures work without any map.
            </Text>
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
