import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonFields } from '../../domain/people/personFields';
import { EventChip } from '../events/EventChip';
import { TagChips } from '../tags/TagChips';
import { ChipGroup, Text } from '../ui';

export type BatchGroups = Pick<PersonFields, 'tags' | 'eventId'>;

interface Props {
  groups: BatchGroups;
  onChange(groups: BatchGroups): void;
}

/** Chooses the event and tags of every person in an import. */
export function BatchGroupChips({ groups, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      <Text preset="secondary" color="muted">
        {t('common.addAllTo')}
      </Text>
      <EventChip
        eventId={groups.eventId}
        onChange={eventId => onChange({ ...groups, eventId })}
      />
      <TagChips
        tags={groups.tags}
        onChange={tags => onChange({ ...groups, tags })}
      />
    </ChipGroup>
  );
}
