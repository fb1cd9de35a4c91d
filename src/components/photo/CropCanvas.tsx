import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { moveSquare, resizeSquare } from '../../domain/crop';
import { clamp, type Rectangle, type Size } from '../../domain/geometry';
import type { LocalImage } from '../../services/images';
import { fixedColors, radii, sizes, spacing } from '../../theme/tokens';
import { Icon, Photo } from '../ui';

/** The view zooms in until the square takes at least this share of it. */
const MIN_SQUARE_SHARE = 0.35;

interface Props {
  image: LocalImage;
  square: Rectangle;
  onChange(square: Rectangle): void;
}

function getImageOffset(
  viewLength: number,
  imageLength: number,
  focus: number,
): number {
  return imageLength <= viewLength
    ? (viewLength - imageLength) / 2
    : clamp(viewLength / 2 - focus, viewLength - imageLength, 0);
}

/** Positions `image` in `view` so that `square` is visible and large enough to drag. */
function getViewport(view: Size, image: Size, square: Rectangle) {
  const scale = Math.max(
    Math.min(view.width / image.width, view.height / image.height),
    (MIN_SQUARE_SHARE * Math.min(view.width, view.height)) / square.width,
  );
  const radius = square.width / 2;
  return {
    scale,
    left: getImageOffset(
      view.width,
      image.width * scale,
      (square.x + radius) * scale,
    ),
    top: getImageOffset(
      view.height,
      image.height * scale,
      (square.y + radius) * scale,
    ),
  };
}

export function CropCanvas({ image, square, onChange }: Props): ReactElement {
  const [view, setView] = useState<Size>({ width: 1, height: 1 });
  // The viewport stays fixed during a drag and follows the square afterwards.
  const [dragOrigin, setDragOrigin] = useState<Rectangle>();
  const originRef = useRef(square);
  const { scale, left, top } = getViewport(view, image, dragOrigin ?? square);

  function createDrag(
    applyDrag: (origin: Rectangle, deltaX: number, deltaY: number) => Rectangle,
  ) {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => {
        originRef.current = square;
        setDragOrigin(square);
      })
      .onUpdate(event =>
        onChange(
          applyDrag(
            originRef.current,
            event.translationX / scale,
            event.translationY / scale,
          ),
        ),
      )
      .onFinalize(() => setDragOrigin(undefined));
  }

  const moveGesture = createDrag((origin, deltaX, deltaY) =>
    moveSquare(origin, deltaX, deltaY, image),
  );
  const resizeGesture = createDrag((origin, deltaX, deltaY) =>
    resizeSquare(origin, deltaX + deltaY, image),
  );
  const side = square.width * scale;
  const frame = {
    left: left + square.x * scale,
    top: top + square.y * scale,
    width: side,
    height: side,
  };
  const scrimWidth = Math.max(view.width, view.height);
  const scrim = {
    left: frame.left - scrimWidth,
    top: frame.top - scrimWidth,
    width: side + 2 * scrimWidth,
    height: side + 2 * scrimWidth,
    borderWidth: scrimWidth,
  };
  const handle = {
    left: frame.left + side - sizes.touchTarget / 2,
    top: frame.top + side - sizes.touchTarget / 2,
  };

  return (
    <View aria-hidden style={styles.clip}>
      <View
        style={styles.view}
        onLayout={event => setView(event.nativeEvent.layout)}
      >
        <Photo
          uri={image.uri}
          style={[
            styles.layer,
            {
              left,
              top,
              width: image.width * scale,
              height: image.height * scale,
            },
          ]}
        />
        <View style={[styles.layer, styles.scrim, scrim]} />
        <GestureDetector gesture={moveGesture}>
          <View
            testID="cropSquare"
            style={[styles.layer, styles.square, frame]}
          />
        </GestureDetector>
        <GestureDetector gesture={resizeGesture}>
          <View
            testID="cropHandle"
            style={[styles.layer, styles.handle, handle]}
          >
            <Icon name="expand" color="white" />
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    flex: 1,
    overflow: 'hidden',
    padding: spacing.lg,
    backgroundColor: fixedColors.black,
  },
  view: { flex: 1 },
  layer: { position: 'absolute' },
  scrim: { borderColor: fixedColors.scrim, pointerEvents: 'none' },
  square: { borderWidth: sizes.focusBorder, borderColor: fixedColors.white },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.focusBorder,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.brand,
  },
});
