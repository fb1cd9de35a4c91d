import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { radii, spacing } from '../../theme/tokens';

interface Props {
  label: string;
  value: number;
  total: number;
}

export function ProgressBar({ label, value, total }: Props): ReactElement {
  const styles = useStyles();
  const percentage = total === 0 ? 0 : (100 * value) / total;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: {
    height: spacing.sm,
    alignSelf: 'stretch',
    borderRadius: radii.full,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: {
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: tones.primary.fill,
  },
}));
