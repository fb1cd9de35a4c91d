import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BOXES, type Box } from '../../../domain/records';
import {
  countCardsAtLevel,
  getMemoryLevel,
  MEMORY_LEVELS,
  type BoxCounts,
} from '../../../domain/scheduling';
import { spacing } from '../../../theme/tokens';
import { Badge, Card, Section, Touchable } from '../../ui';
import { ChartBar } from './ChartBar';

const MAX_BAR_HEIGHT = 80;

interface Props {
  boxCounts: BoxCounts;
  /** Without it the chart counts pack items, which have no list by box. */
  onOpenPeople?(box: Box): void;
}

export function BoxChart({ boxCounts, onOpenPeople }: Props): ReactElement {
  const { t } = useTranslation();
  const maxCount = Math.max(...Object.values(boxCounts));

  function renderColumn(box: Box, index: number): ReactElement {
    const count = boxCounts[box];
    const level = getMemoryLevel(box);
    const label = t('practice.boxes.bar', {
      box,
      level: t(`common.levels.${level}`),
      amount: t(onOpenPeople ? 'common.peopleCount' : 'common.itemCount', {
        count,
      }),
    });
    const bar = (
      <ChartBar
        index={index}
        count={count}
        maxCount={maxCount}
        maxHeight={MAX_BAR_HEIGHT}
        tone={level}
        caption={t('common.box', { box })}
      />
    );
    return onOpenPeople ? (
      <Touchable
        key={box}
        label={label}
        accessibilityHint={t('practice.boxes.openHint')}
        onPress={() => onOpenPeople(box)}
        style={styles.column}
      >
        {bar}
      </Touchable>
    ) : (
      <View
        key={box}
        accessible
        role="img"
        aria-label={label}
        style={styles.column}
      >
        {bar}
      </View>
    );
  }

  return (
    <Section title={t('practice.boxes.title')}>
      <Card>
        <View style={styles.columns}>{BOXES.map(renderColumn)}</View>
        <View style={styles.legend}>
          {MEMORY_LEVELS.map(level => (
            <Badge
              key={level}
              tone={level}
              label={t(`practice.boxes.${level}`, {
                count: countCardsAtLevel(boxCounts, level),
              })}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
