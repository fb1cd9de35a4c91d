import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { useTheme } from '../../../context/ThemeProvider';
import type { Box, Rating } from '../../../domain/records';
import {
  FORGOT_DELAY_MINUTES,
  getIntervalDays,
  type SessionMode,
} from '../../../domain/scheduling';
import { useEntrance } from '../../../hooks/useEntrance';
import { radii, spacing } from '../../../theme/tokens';
import { COMPACT_FONT_SCALE, Text, Touchable } from '../../ui';
import { RATING_TONES } from '../ratings';

interface Props {
  box: Box;
  mode: SessionMode;
  onRate(rating: Rating): void;
}

export function RatingButtons({ box, mode, onRate }: Props): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const opacity = useEntrance();

  function formatInterval(rating: Rating): string | undefined {
    if (rating === 'forgot') {
      return t('practice.session.minutes', { count: FORGOT_DELAY_MINUTES });
    }
    return mode === 'due'
      ? t('practice.session.days', { count: getIntervalDays(box, rating) })
      : undefined;
  }

  return (
    <Animated.View style={[styles.row, { opacity }]}>
      {RATING_TONES.map(({ rating, tone }) => {
        const label = t(`practice.ratings.${rating}`);
        const interval = formatInterval(rating);
        return (
          <Touchable
            key={rating}
            label={label}
            accessibilityHint={
              interval && t('practice.session.dueAgain', { interval })
            }
            onPress={() => onRate(rating)}
            style={[styles.button, { backgroundColor: tones[tone].tint }]}
          >
            <Text
              preset="bodyStrong"
              color={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
            {interval ? (
              <Text
                preset="captionStrong"
                color={tone}
                isCentered
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {interval}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
});
