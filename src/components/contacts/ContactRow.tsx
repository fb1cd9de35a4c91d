import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getContactStatus } from '../../domain/contacts/contactStatus';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useAppState } from '../../hooks/useAppState';
import type { Contact } from '../../services/contacts';
import { selectSavedContactIds } from '../../store/selectors/contacts';
import { selectNamesakeFinder } from '../../store/selectors/duplicates';
import { avatarSizes, spacing } from '../../theme/tokens';
import {
  Avatar,
  Card,
  Icon,
  ListRow,
  SelectionMark,
  type ListRowProps,
} from '../ui';

interface Props {
  contact: Contact;
  isSelected: boolean;
  onToggle(contactId: string): void;
}

export const ContactRow = memo(function ContactRowContent({
  contact,
  isSelected,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const status = getContactStatus(contact, useAppState(selectSavedContactIds));
  const findNamesakes = useAppState(selectNamesakeFinder);

  function getStatusProps(): Partial<ListRowProps> {
    switch (status) {
      case 'importable':
        return {
          role: 'checkbox',
          'aria-checked': isSelected,
          subtitle:
            findNamesakes(contact.name).length > 0
              ? t('contacts.namesake')
              : undefined,
          trailing: <SelectionMark isSelected={isSelected} />,
          onPress: () => onToggle(contact.id),
        };
      case 'added':
        return {
          titleColor: 'muted',
          subtitle: t('contacts.alreadyAdded'),
          trailing: <Icon name="checkmark-done" size="lg" color="solid" />,
        };
      default:
        return {
          titleColor: 'muted',
          subtitle: t('contacts.nameTooLong', { maxLength: MAX_NAME_LENGTH }),
          trailing: <Icon name="alert-circle" size="lg" color="danger" />,
        };
    }
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        title={contact.name}
        maxLineCount={2}
        leading={
          <Avatar
            name={contact.name}
            uri={contact.photoUri}
            size={avatarSizes.sm}
          />
        }
        {...getStatusProps()}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
