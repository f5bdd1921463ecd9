import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ImportPreview } from '@core/formats/previewImport';
import { refusalText } from '@core/result';
import { checkName } from '@core/roadbook/names';
import { MAX_ROADBOOK_NAME_LENGTH } from '@core/roadbook/roadbook';
import { numberText } from '@core/units/words';
import { useApp, useUnits } from '@state/context';
import { useAction } from '@state/useAction';
import { BeadRow } from '@ui/BeadRow';
import { Button } from '@ui/Button';
import { Field } from '@ui/Field';
import { Form } from '@ui/Form';
import { Column } from '@ui/layout';
import { Notice } from '@ui/Notice';
import { RouteReadings } from '@ui/RouteReadings';
import { Text } from '@ui/Text';
import { space } from '@ui/theme/tokens';

import { Choices } from './Choices';
import { ContentSketch } from './ContentSketch';

const PREVIEWED_COUNT = 5;

export function Preview({ preview }: { preview: ImportPreview }) {
  const { library } = useApp();
  const units = useUnits();
  const saving = useAction();
  const [choice, setChoice] = useState(preview.choices[0]);
  const [typedName, setTypedName] = useState<string | null>(null);

  const { content, totalDistanceM, notices } = choice;
  const shownName = typedName ?? content.name;
  const name = checkName(shownName, MAX_ROADBOOK_NAME_LENGTH);
  const hiddenCount = content.waypoints.length - PREVIEWED_COUNT;

  const save = () =>
    saving.run('The roadbook was not saved.', async () => {
      if (!name.ok) throw new Error(name.message);
      const id = await library.add({ ...content, name: name.value }, preview.format);
      router.replace(`/roadbook/${id}`);
    });

  const buttons = (
    <>
      <Button fill label="Cancel" onPress={router.back} />
      <Button fill kind="filled" label="Save" busy={saving.isBusy} onPress={save} />
    </>
  );

  return (
    <Form error={saving.error} buttons={buttons}>
      <Text variant="caption" tone="textSoft" numberOfLines={1} ellipsizeMode="middle">
        {preview.fileName}
      </Text>
      <ContentSketch content={content} height={168} wide />
      <Field label="Name" value={shownName} onChangeText={setTypedName} error={refusalText(name)} />
      <RouteReadings
        waypointCount={content.waypoints.length}
        distanceM={totalDistanceM}
        units={units}
      />
      {preview.choiceCount > 1 && (
        <Choices preview={preview} chosen={choice} onChoose={setChoice} />
      )}
      {notices.map((notice) => (
        <Notice key={notice} tone="textSoft" text={notice} />
      ))}
      <Column style={styles.edgeToEdge}>
        {content.waypoints.slice(0, PREVIEWED_COUNT).map((place, seq) => (
          <BeadRow key={seq} seq={seq} place={place} />
        ))}
      </Column>
      {hiddenCount > 0 && (
        <Text tone="textSoft" centred>{`and ${numberText(hiddenCount)} more`}</Text>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.gutter } });
