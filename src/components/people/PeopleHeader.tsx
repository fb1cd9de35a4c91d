import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TabHeader } from '../ui';

interface Props {
  canSelect: boolean;
  onSelect(): void;
  onAdd(): void;
}

export function PeopleHeader({
  canSelect,
  onSelect,
  onAdd,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabHeader title={t('common.tabs.people')}>
      {canSelect && (
        <IconButton
          icon="checkmark-done-outline"
          variant="outlined"
          label={t('people.selection.start')}
          onPress={onSelect}
        />
      )}
      <IconButton
        icon="qr-code-outline"
        variant="outlined"
        label={t('people.swapCards')}
        onPress={() => navigation.navigate('SwapCards', { tab: 'myCard' })}
      />
      <IconButton
        icon="add"
        variant="filled"
        label={t('people.add.title')}
        onPress={onAdd}
      />
    </TabHeader>
  );
}
