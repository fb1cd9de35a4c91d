import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  GroupKind,
  PracticeGroup,
} from '../../../store/selectors/practiceGroups';
import { Button, Section } from '../../ui';
import { GroupRow } from './GroupRow';

const MAX_ROW_COUNT = 6;

interface Props {
  kind: GroupKind;
  groups: readonly PracticeGroup[];
}

export function GroupSection({ kind, groups }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (groups.length === 0) {
    return null;
  }
  return (
    <Section title={t(`practice.groups.${kind}`)}>
      {groups.slice(0, MAX_ROW_COUNT).map(group => (
        <GroupRow key={group.key} group={group} />
      ))}
      {groups.length > MAX_ROW_COUNT && (
        <Button
          variant="plain"
          label={t(`practice.groups.showAll.${kind}`)}
          onPress={() => navigation.navigate('PracticeGroups', { kind })}
        />
      )}
    </Section>
  );
}
