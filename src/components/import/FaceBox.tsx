import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getIntersection } from '../../domain/import/rectangles';
import type { Rectangle, Size } from '../../domain/geometry';
import {
  fixedColors,
  iconSizes,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Icon } from '../ui';

/** A narrower face, as a share of the photo's width, would be hidden by the tick. */
const MIN_TICKED_WIDTH_SHARE = 0.08;

interface Props {
  face: Rectangle;
  imageSize: Size;
  isKept: boolean;
  onPress(): void;
}

/** Outlines a face on its photo. `FaceThumbnail` is the accessible, full-size target. */
export function FaceBox({
  face,
  imageSize,
  isKept,
  onPress,
}: Props): ReactElement {
  const box = getIntersection(face, { ...imageSize, x: 0, y: 0 });
  const position = {
    left: `${(100 * box.x) / imageSize.width}%`,
    top: `${(100 * box.y) / imageSize.height}%`,
    width: `${(100 * box.width) / imageSize.width}%`,
    height: `${(100 * box.height) / imageSize.height}%`,
  } as const;
  const isTicked =
    isKept && box.width >= MIN_TICKED_WIDTH_SHARE * imageSize.width;
  return (
    <Pressable
      aria-hidden
      focusable={false}
      testID="faceBox"
      hitSlop={spacing.xs}
      onPress={onPress}
      style={({ pressed }) => [
        styles.box,
        position,
        isKept ? styles.kept : styles.skipped,
        pressed && styles.pressed,
      ]}
    >
      {isTicked && (
        <View style={styles.tick}>
          <Icon name="checkmark" size="sm" color="white" />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    borderWidth: sizes.focusBorder,
    borderRadius: radii.sm,
    borderColor: fixedColors.white,
  },
  kept: {
    outlineStyle: 'solid',
    outlineWidth: sizes.focusBorder,
    outlineColor: fixedColors.brand,
  },
  skipped: {
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    backgroundColor: fixedColors.scrim,
  },
  pressed: { opacity: opacities.pressed },
  tick: {
    position: 'absolute',
    top: -sizes.rowGap,
    right: -sizes.rowGap,
    width: iconSizes.md,
    height: iconSizes.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: fixedColors.brand,
  },
});
