import { router } from 'expo-router';

import { bytesText } from '@core/units/words';
import { useAction } from '@state/useAction';
import { LinkCard } from '@ui/ActionRow';
import { Button } from '@ui/Button';
import { Message, Waiting } from '@ui/Message';
import { Notice } from '@ui/Notice';
import { Header, Screen } from '@ui/Screen';
import { Text } from '@ui/Text';

import { Preview } from './Preview';
import { useImportFile } from './useImportFile';

export function ImportScreen() {
  return (
    <Screen>
      <Header title="Import" onBack={router.back} />
      <ImportStage />
    </Screen>
  );
}

function ImportStage() {
  const { stage, transferred, read, pick } = useImportFile();
  // The picker throws when it is opened twice, and an action runs one at a time.
  const picking = useAction();

  const sources = (pickLabel: string) => (
    <>
      {transferred.length > 0 && (
        <Text variant="label" tone="textSoft">
          Copied from a computer
        </Text>
      )}
      {transferred.map((file) => (
        <LinkCard
          key={file.name}
          icon="file-outline"
          label={file.name}
          detail={bytesText(file.sizeBytes)}
          onPress={() => read(file)}
        />
      ))}
      {picking.error && <Notice tone="danger" text={picking.error} />}
      <Button
        kind="filled"
        icon="folder-open-outline"
        label={pickLabel}
        onPress={() => picking.run('The picker did not open.', pick)}
      />
    </>
  );

  switch (stage.name) {
    case 'opening':
      return <Waiting text="Waiting for the file…" />;
    case 'reading':
      return <Waiting text={`Reading ${stage.fileName}…`} />;
    case 'choosing':
      return <Message title="Choose a GPX, KML or KMZ file">{sources('Browse files')}</Message>;
    case 'preview':
      return <Preview preview={stage.preview} />;
    case 'refused': {
      const [firstSentence = '', ...rest] = stage.message.split('. ');
      return (
        <Message icon="file-alert-outline" title={firstSentence} detail={rest.join('. ')}>
          {sources('Choose another file')}
        </Message>
      );
    }
  }
}
