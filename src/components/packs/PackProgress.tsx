import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import {
  countCardsAtLevel,
  MEMORY_LEVELS,
  type BoxCounts,
  type MemoryLevel,
} from '../../domain/scheduling';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Text } from '../ui';

interface LevelCount {
  level: MemoryLevel;
  count: number;
}

/** Counts the cards at each memory level, leaving out levels without cards. */
export function countLevels(boxCounts: BoxCounts): LevelCount[] {
  return MEMORY_LEVELS.map(level => ({
    level,
    count: countCardsAtLevel(boxCounts, level),
  })).filter(({ count }) => count > 0);
}

/** A bar split by memory level, with a legend that gives the same counts as text. */
export function PackProgress({
  boxCounts,
}: {
  boxCounts: BoxCounts;
}): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const levelCounts = countLevels(boxCounts);
  return (
    <View style={styles.progress}>
      <View aria-hidden style={styles.bar}>
        {levelCounts.map(({ level, count }) => (
          <View
            key={level}
            style={[
              styles.mark,
              { flexGrow: count, backgroundColor: tones[level].fill },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {levelCounts.map(({ level, count }) => (
          <View key={level} style={styles.legendEntry}>
            <View
              style={[styles.mark, { backgroundColor: tones[level].fill }]}
            />
            <Text preset="caption" color="muted">
              {t(`practice.boxes.${level}`, { count })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: spacing.xs },
  mark: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: sizes.rowGap },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
