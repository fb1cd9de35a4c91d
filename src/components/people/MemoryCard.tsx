import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { BOXES, type CardState } from '../../domain/records';
import { getMemoryLevel } from '../../domain/scheduling';
import { createStyles } from '../../hooks/createStyles';
import { useAppState } from '../../hooks/useAppState';
import { formatDate, formatDueTime } from '../../i18n/dates';
import { radii, spacing } from '../../theme/tokens';
import { Card, Text } from '../ui';

/** A person's box, next due time and practice history. */
export function MemoryCard({
  cardState: { box, dueAt, lastReviewedAt, lapses },
}: {
  cardState: CardState;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const now = useAppState(state => state.now);
  const level = getMemoryLevel(box);
  const history = [
    lastReviewedAt
      ? t('people.detail.lastPractised', {
          date: formatDate(new Date(lastReviewedAt), 'date'),
        })
      : t('people.detail.neverPractised'),
    lapses > 0 && t('people.detail.lapses', { count: lapses }),
  ];
  return (
    <Card>
      <View style={styles.summary}>
        <Text preset="bodyStrong">{`${t('common.box', { box })} · ${t(`common.levels.${level}`)}`}</Text>
        <Text preset="secondary" color="muted">
          {dueAt <= now
            ? t('people.detail.dueNow')
            : t('people.detail.nextDue', { time: formatDueTime(dueAt, now) })}
        </Text>
      </View>
      <View aria-hidden style={styles.segments}>
        {BOXES.map(segment => (
          <View
            key={segment}
            style={[
              styles.segment,
              segment <= box && { backgroundColor: tones[level].fill },
            ]}
          />
        ))}
      </View>
      <Text preset="caption" color="muted">
        {history.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
}));
