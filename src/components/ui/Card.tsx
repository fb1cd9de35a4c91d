import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { radii, sizes, spacing } from '../../theme/tokens';

interface Props extends ViewProps {
  /** Set to false for rows and images that reach the border. */
  isPadded?: boolean;
}

export function Card({
  isPadded = true,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...props} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  padded: { padding: spacing.md, gap: spacing.sm },
}));
