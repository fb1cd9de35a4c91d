import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumDayCounts } from '../../../domain/scheduling';
import { createStyles } from '../../../hooks/createStyles';
import { useAppState } from '../../../hooks/useAppState';
import { formatDate } from '../../../i18n/dates';
import { selectRecentReviewCounts } from '../../../store/selectors/practiceHome';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { Card, Icon, Section, Text } from '../../ui';
import { MAX_CHART_FONT_SCALE } from './ChartBar';

/** The last seven days, ending with today. There is no streak to break. */
export function WeekStrip(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const days = useAppState(selectRecentReviewCounts);
  const practisedDayCount = days.filter(({ count }) => count > 0).length;
  const totals = [
    t('practice.week.dayCount', { count: practisedDayCount }),
    t('practice.week.answerCount', { count: sumDayCounts(days) }),
  ];
  return (
    <Section title={t('practice.week.title')}>
      <Card>
        <View style={styles.days}>
          {days.map(({ day, count }, index) => {
            const isToday = index === days.length - 1;
            return (
              <View
                key={index}
                accessible
                role="img"
                aria-label={`${formatDate(day, 'monthDay')}, ${t('practice.week.answerCount', { count })}`}
                style={styles.day}
              >
                <View
                  style={[
                    styles.disc,
                    isToday && styles.today,
                    count > 0 && styles.practised,
                  ]}
                >
                  {count > 0 && <Icon name="checkmark" color="solid" />}
                </View>
                <Text
                  preset={isToday ? 'captionStrong' : 'caption'}
                  color={isToday ? 'primary' : 'muted'}
                  maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
                >
                  {formatDate(day, 'weekday')}
                </Text>
              </View>
            );
          })}
        </View>
        <Text preset="secondary" color="muted" isCentered>
          {practisedDayCount > 0 ? totals.join(' · ') : t('practice.week.none')}
        </Text>
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disc: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.focusBorder,
    borderColor: colors.border,
  },
  today: { borderColor: tones.primary.fill },
  practised: {
    borderColor: tones.solid.tint,
    backgroundColor: tones.solid.tint,
  },
}));
