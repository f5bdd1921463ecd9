import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ImportChoice, ImportPreview } from '@core/formats/previewImport';
import { numberText, routeSizeText } from '@core/units/words';
import { useUnits } from '@state/context';
import { Button } from '@ui/Button';
import { Icon } from '@ui/Icon';
import { Column } from '@ui/layout';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme/Theme';
import { radius, space, touch } from '@ui/theme/tokens';
import { Touchable } from '@ui/Touchable';

import { ContentSketch } from './ContentSketch';

interface Props {
  preview: ImportPreview;
  chosen: ImportChoice;
  onChoose: (choice: ImportChoice) => void;
}

export function Choices({ preview, chosen, onChoose }: Props) {
  const colors = useColors();
  const units = useUnits();
  const [shown, setShown] = useState<ImportChoice[]>(preview.choices);
  return (
    <Column gap="s" role="radiogroup">
      <Text variant="label" tone="textSoft">
        {`${numberText(preview.choiceCount)} ways to read this file`}
      </Text>
      {shown.map((choice, index) => {
        const isChosen = choice === chosen;
        const borderColor = isChosen ? colors.action : colors.rule;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(choice)}
            style={[styles.choice, { backgroundColor: colors.card, borderColor }]}
            contentStyle={styles.content}
          >
            <ContentSketch content={choice.content} height={touch.main} />
            <Column fill>
              <Text variant="strong" numberOfLines={2}>
                {choice.label}
              </Text>
              <Text tone="textSoft">
                {routeSizeText(choice.content.waypoints.length, choice.totalDistanceM, units)}
              </Text>
            </Column>
            <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} tone="action" />
          </Touchable>
        );
      })}
      {shown.length < preview.choiceCount && (
        <Button
          size="target"
          label="Show more"
          onPress={() => setShown([...shown, ...preview.choicesFrom(shown.length)])}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: { borderRadius: radius.card, borderWidth: 2 },
  content: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.s },
});
