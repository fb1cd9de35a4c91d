import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PracticeScope } from '../../../domain/scheduling';
import type { PracticeGroup } from '../../../store/selectors/practiceGroups';
import { sizes, spacing } from '../../../theme/tokens';
import {
  Badge,
  Card,
  IconTile,
  Text,
  Touchable,
  type IconName,
} from '../../ui';

const SCOPE_ICONS: Record<PracticeScope['type'], IconName> = {
  people: 'people-outline',
  tag: 'pricetag-outline',
  event: 'calendar-outline',
  pack: 'albums-outline',
};

/** Starts a session for `group`. */
export function GroupRow({ group }: { group: PracticeGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    scope,
    cardCount,
    dueCount,
    title = t('practice.groups.everyone'),
  } = group;
  const isDue = dueCount > 0;
  const subtitle = t(
    scope.type === 'pack' ? 'common.itemCount' : 'common.peopleCount',
    { count: cardCount },
  );
  const status = isDue
    ? t('common.dueCount', { count: dueCount })
    : t('practice.groups.caughtUp');
  return (
    <Card isPadded={false}>
      <Touchable
        label={`${t('practice.groups.practise', { title })}, ${subtitle}, ${status}`}
        onPress={() => navigation.navigate('Session', { scope })}
        style={styles.row}
      >
        <IconTile icon={SCOPE_ICONS[scope.type]} />
        <View style={styles.content}>
          <View style={styles.text}>
            <Text preset="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text preset="secondary" color="muted">
              {subtitle}
            </Text>
          </View>
          <Badge label={status} tone={isDue ? 'primary' : 'neutral'} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    paddingHorizontal: spacing.md,
    paddingVertical: sizes.rowGap,
  },
  // The badge wraps below the text when both do not fit, as at large text sizes.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { maxWidth: '100%' },
});
