import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Loadable } from '@core/result';

import { Button } from './Button';
import { Emblem } from './Emblem';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { space } from './theme/tokens';

interface Props {
  title: string;
  detail?: string;
  /** Marks a failure. Without one, the emblem shows. */
  icon?: IconName;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that is empty or has failed. */
export function Message({ title, detail, icon, children }: Props) {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Column gap="m" style={styles.centred}>
        {icon ? <Icon name={icon} size={64} tone="danger" /> : <Emblem size={128} />}
        <Text variant="title" centred role={icon ? 'alert' : undefined}>
          {title}
        </Text>
        {detail ? (
          <Text tone="textSoft" centred>
            {detail}
          </Text>
        ) : null}
      </Column>
      <Column gap="m">{children}</Column>
    </ScrollView>
  );
}

export function Waiting({ text }: { text: string }) {
  return (
    <Column fill gap="gutter" style={styles.centred}>
      <ActivityIndicator size="large" aria-label={text} />
      <Text tone="textSoft" centred>
        {text}
      </Text>
    </Column>
  );
}

interface LoadedProps<T> {
  data: Loadable<T>;
  /** For a screen whose own way back comes with its data. */
  headerMeanwhile?: ReactNode;
  children: (value: T) => ReactNode;
}

export function Loaded<T>({ data, headerMeanwhile, children }: LoadedProps<T>) {
  if (data.status === 'ready') return children(data.value);
  return (
    <>
      {headerMeanwhile}
      {data.status === 'loading' ? (
        <Waiting text="Loading…" />
      ) : (
        <Message icon="database-alert-outline" title="This could not be loaded" detail={data.cause}>
          <Button kind="filled" label="Try again" onPress={data.retry} />
        </Message>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.xl, padding: space.l },
  centred: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.s },
});
