import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PracticeScope } from '../../../domain/scheduling';
import type { PracticeGroup } from '../../../store/selectors/practiceGroups';
import { Badge, Card, IconTile, ListRow, type IconName } from '../../ui';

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
      <ListRow
        title={title}
        subtitle={subtitle}
        label={`${t('practice.groups.practise', { title })}, ${subtitle}, ${status}`}
        maxLineCount={2}
        leading={<IconTile icon={SCOPE_ICONS[scope.type]} />}
        badge={<Badge label={status} tone={isDue ? 'primary' : 'neutral'} />}
        onPress={() => navigation.navigate('Session', { scope })}
      />
    </Card>
  );
}
