import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { BOXES, type Box } from '../../domain/records';
import { getMemoryLevel } from '../../domain/scheduling';
import { createStyles } from '../../hooks/createStyles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Text, Touchable } from '../ui';

/** Five tiles share the screen width, which bounds their text. */
const MAX_TILE_FONT_SCALE = 1.3;

interface Props {
  selectedBox: Box;
  boxCounts: Record<Box, number>;
  onChange(box: Box): void;
}

export function BoxPicker({
  selectedBox,
  boxCounts,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.row}>
      {BOXES.map(box => {
        const level = getMemoryLevel(box);
        const { fill, tint } = tones[level];
        const isSelected = box === selectedBox;
        const title = t('common.box', { box });
        return (
          <Touchable
            key={box}
            role="radio"
            aria-checked={isSelected}
            label={`${title}, ${t('common.peopleCount', { count: boxCounts[box] })}`}
            onPress={() => onChange(box)}
            style={[
              styles.tile,
              isSelected && { backgroundColor: tint, borderColor: fill },
            ]}
          >
            <Text
              preset="bodyStrong"
              color={level}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            >
              {boxCounts[box]}
            </Text>
            <Text
              preset={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? level : 'muted'}
              isCentered
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
