import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../domain/records';
import { formatDate } from '../../i18n/dates';
import { avatarSizes } from '../../theme/tokens';
import { PersonAvatar } from '../people/PersonAvatar';
import { RadioRow, RowGroup, Section } from '../ui';

interface Props {
  namesakes: readonly Person[];
  selectedId: string;
  onChange(person: Person): void;
}

/** Chooses among several saved people who have the scanned name. */
export function NamesakeOptions({
  namesakes,
  selectedId,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('swap.compare.namesakes')}>
      <RowGroup>
        {namesakes.map(person => (
          <RadioRow
            key={person.id}
            title={person.name}
            subtitle={
              person.note ||
              t('swap.compare.addedOn', {
                date: formatDate(new Date(person.createdAt), 'date'),
              })
            }
            leading={<PersonAvatar person={person} size={avatarSizes.sm} />}
            isSelected={person.id === selectedId}
            onPress={() => onChange(person)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
