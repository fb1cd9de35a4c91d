import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { getIntersection, padRectangle } from '../../domain/import/rectangles';
import type { Rectangle, Size } from '../../domain/geometry';
import {
  fixedColors,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';

/** Keeps the outline off the face, as a share of its width. */
const MARGIN_SHARE = 0.15;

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
  const box = getIntersection(padRectangle(face, MARGIN_SHARE * face.width), {
    ...imageSize,
    x: 0,
    y: 0,
  });
  const position = {
    left: `${(100 * box.x) / imageSize.width}%`,
    top: `${(100 * box.y) / imageSize.height}%`,
    width: `${(100 * box.width) / imageSize.width}%`,
    height: `${(100 * box.height) / imageSize.height}%`,
  } as const;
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
    />
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    borderWidth: sizes.border,
    borderRadius: radii.sm,
    borderColor: fixedColors.white,
  },
  kept: {
    outlineStyle: 'solid',
    outlineWidth: sizes.focusBorder,
    outlineColor: fixedColors.brand,
  },
  skipped: {
    borderStyle: 'dashed',
    backgroundColor: fixedColors.scrim,
  },
  pressed: { opacity: opacities.pressed },
});
