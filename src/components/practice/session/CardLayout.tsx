import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { clamp } from '../../../domain/geometry';
import { createStyles } from '../../../hooks/createStyles';
import { useEntrance } from '../../../hooks/useEntrance';
import { usePhotoUri } from '../../../hooks/usePhotoUri';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { Card, MAX_FONT_SCALE, Photo } from '../../ui';

/** Height divided by width. A face is cropped at the sides; a prompt image never is. */
const MAX_PICTURE_ASPECT_RATIOS = { cover: 1.1, contain: 1 };
/** Leaves room for the answer and the footer; larger text gets more of it. */
const MAX_PICTURE_WINDOW_FRACTION = 0.46;
const PANEL_WINDOW_FRACTION = 0.19;

/** The props that `Flashcard` passes through each kind of card. */
export interface CardProps {
  isRevealed: boolean;
  nextPhotoFileName?: string;
}

interface Props extends CardProps {
  photoFileName?: string;
  contentFit: 'cover' | 'contain';
  /** Fills the picture area if there is no photo or its file is missing. */
  fallback: ReactNode;
  /** Each is given whether the photo is on screen. */
  renderFront(hasPhoto: boolean): ReactNode;
  renderBack(hasPhoto: boolean): ReactNode;
}

function SlideIn({ children }: { children: ReactNode }): ReactElement {
  const progress = useEntrance();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [spacing.md, 0],
  });
  return (
    <Animated.View
      style={[
        useStyles().panelContent,
        { opacity: progress, transform: [{ translateY }] },
      ]}
    >
      {children}
    </Animated.View>
  );
}

export function CardLayout({
  photoFileName,
  nextPhotoFileName,
  contentFit,
  fallback,
  renderFront,
  renderBack,
  isRevealed,
}: Props): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const uri = usePhotoUri(photoFileName);
  const nextUri = usePhotoUri(nextPhotoFileName);
  const [isFileMissing, setIsFileMissing] = useState(false);
  const hasPhoto = uri !== undefined && !isFileMissing;
  const height = Math.min(
    (window.width - 2 * spacing.md) * MAX_PICTURE_ASPECT_RATIOS[contentFit],
    (window.height * MAX_PICTURE_WINDOW_FRACTION) /
      Math.sqrt(clamp(window.fontScale, 1, MAX_FONT_SCALE)),
  );
  return (
    <Card isPadded={false} style={styles.card}>
      {nextUri && (
        // Decoded at its display size, which is part of the memory cache's key.
        <Photo
          aria-hidden
          testID="nextCardPhoto"
          uri={nextUri}
          contentFit={contentFit}
          style={[styles.preload, { height }]}
        />
      )}
      {hasPhoto ? (
        <Photo
          testID="cardPhoto"
          uri={uri}
          contentFit={contentFit}
          onError={() => setIsFileMissing(true)}
          style={[styles.photo, { height }]}
        />
      ) : (
        // A long cue scrolls here, so that it cannot push the answer off screen.
        <View style={{ height }}>
          <ScrollView
            nestedScrollEnabled
            alwaysBounceVertical={false}
            contentContainerStyle={styles.fallback}
          >
            {fallback}
          </ScrollView>
        </View>
      )}
      <View
        style={[
          styles.panel,
          { minHeight: window.height * PANEL_WINDOW_FRACTION },
        ]}
      >
        <SlideIn key={String(isRevealed)}>
          {isRevealed ? renderBack(hasPhoto) : renderFront(hasPhoto)}
        </SlideIn>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  card: { borderRadius: radii.xl },
  photo: { backgroundColor: colors.mutedSurface },
  preload: { position: 'absolute', width: '100%', opacity: 0 },
  fallback: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: sizes.rowGap,
    padding: spacing.md,
    backgroundColor: tones.primary.tint,
  },
  panel: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: sizes.rowGap,
  },
  panelContent: { gap: spacing.xs },
}));
