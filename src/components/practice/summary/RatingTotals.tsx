import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Rating } from '../../../domain/records';
import { Card, Text } from '../../ui';
import { RATING_TONES } from '../ratings';

export function RatingTotals({
  ratingCounts,
}: {
  ratingCounts: Record<Rating, number>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.row}>
      {RATING_TONES.map(({ rating, tone }) => {
        const label = t(`practice.ratings.${rating}`);
        const count = ratingCounts[rating];
        return (
          <View
            key={rating}
            accessible
            aria-label={`${label}: ${count}`}
            style={styles.total}
          >
            <Text preset="title" color={count > 0 ? tone : 'muted'} isCentered>
              {count}
            </Text>
            <Text preset="secondary" color="muted" isCentered>
              {label}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  total: { flex: 1 },
});
