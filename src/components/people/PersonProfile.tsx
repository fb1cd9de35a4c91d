import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Person } from '../../domain/records';
import { useAppState } from '../../hooks/useAppState';
import { selectEvent } from '../../store/selectors/events';
import { avatarSizes, spacing } from '../../theme/tokens';
import { Badge, Chip, Text } from '../ui';
import { PersonAvatar } from './PersonAvatar';

/** The side of the photo, as a fraction of the window's shorter side. */
const PHOTO_SCALE = 0.6;

/** A person's photo, names, event and tags. */
export function PersonProfile({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const event = useAppState(state => selectEvent(state, person.eventId));
  const photoSize = Math.min(width, height) * PHOTO_SCALE;
  return (
    <View style={styles.profile}>
      <View style={styles.photo}>
        <PersonAvatar
          person={person}
          shape="square"
          size={person.photoFileName ? photoSize : avatarSizes.xl}
        />
      </View>
      <Text role="heading" preset="title" isCentered selectable>
        {person.name}
      </Text>
      {person.altName ? (
        <Text preset="bodyStrong" color="muted" isCentered selectable>
          {person.altName}
        </Text>
      ) : null}
      {person.pinyin ? (
        <Text color="muted" isCentered>
          {person.pinyin}
        </Text>
      ) : null}
      <View style={styles.groups}>
        {event && (
          <Chip
            icon="calendar-outline"
            trailingIcon="chevron-forward"
            text={event.name}
            label={`${t('common.event.label')}, ${event.name}`}
            onPress={() =>
              navigation.navigate('EventDetail', { eventId: event.id })
            }
          />
        )}
        {person.tags.map(tag => (
          <Badge key={tag} label={tag} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.xs },
  photo: { alignSelf: 'center', marginBottom: spacing.sm },
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
