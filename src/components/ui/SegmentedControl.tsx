import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { radii, spacing } from '../../theme/tokens';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                preset="secondaryStrong"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                color={isSelected ? 'default' : 'muted'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.lg,
    backgroundColor: colors.mutedSurface,
  },
  target: { flex: 1, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.md },
  selected: {
    backgroundColor: colors.raisedSurface,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)',
  },
}));
