import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SessionResult } from '../../../domain/scheduling';
import { spacing } from '../../../theme/tokens';
import { Badge, Text } from '../../ui';
import { Celebration } from './Celebration';

interface Props {
  result: SessionResult;
  /** The tag, event or pack that was practised. */
  scopeTitle?: string;
}

export function ResultHeadline({ result, scopeTitle }: Props): ReactElement {
  const { t } = useTranslation();
  const { cardCount, ratingCounts, promotedCount, newlySolidCount } = result;
  const recalledCount = cardCount - ratingCounts.forgot;
  return (
    <View style={styles.headline}>
      <Celebration />
      {scopeTitle ? (
        <Text
          preset="secondaryStrong"
          color="primary"
          isCentered
          numberOfLines={2}
        >
          {scopeTitle}
        </Text>
      ) : null}
      <Text role="heading" preset="title" isCentered>
        {t('practice.summary.title')}
      </Text>
      <Text color="muted" isCentered>
        {recalledCount > 0
          ? t('practice.summary.recalled', {
              recalled: recalledCount,
              total: cardCount,
            })
          : t('practice.summary.noneRecalled')}
      </Text>
      {promotedCount > 0 && (
        <View style={styles.badges}>
          <Badge
            label={t('practice.summary.promoted', { count: promotedCount })}
          />
          {newlySolidCount > 0 && (
            <Badge
              tone="solid"
              label={t('practice.summary.newlySolid', {
                count: newlySolidCount,
              })}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
