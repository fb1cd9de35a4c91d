import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumDayCounts } from '../../../domain/scheduling';
import { useAppState } from '../../../hooks/useAppState';
import { formatDate } from '../../../i18n/dates';
import { selectUpcomingCardCounts } from '../../../store/selectors/practiceHome';
import { spacing } from '../../../theme/tokens';
import { Card, Section, Text } from '../../ui';
import { ChartBar } from './ChartBar';

export function UpcomingChart(): ReactElement {
  const { t } = useTranslation();
  const days = useAppState(selectUpcomingCardCounts);
  const total = sumDayCounts(days);
  const maxCount = Math.max(...days.map(({ count }) => count));
  return (
    <Section title={t('practice.upcoming.title')}>
      <Card>
        <View style={styles.columns}>
          {days.map(({ day, count }, index) => (
            <View
              key={index}
              accessible
              role="img"
              aria-label={`${formatDate(day, 'monthDay')}, ${t('common.dueCount', { count })}`}
              style={styles.column}
            >
              <ChartBar
                index={index}
                count={count}
                maxCount={maxCount}
                maxHeight={spacing.xxl}
                tone="primary"
                caption={formatDate(day, 'weekday')}
              />
            </View>
          ))}
        </View>
        <Text preset="secondary" color="muted" isCentered>
          {total > 0
            ? t('practice.upcoming.total', { total })
            : t('practice.upcoming.none')}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
