import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Person } from '../../../domain/records';
import { maskNames } from '../../../domain/scheduling/maskNames';
import { createStyles } from '../../../hooks/createStyles';
import { useAppState } from '../../../hooks/useAppState';
import { formatDate } from '../../../i18n/dates';
import { selectEvent } from '../../../store/selectors/events';
import { avatarSizes, radii, spacing } from '../../../theme/tokens';
import { Avatar, Badge, Icon, Text } from '../../ui';
import { CardLayout, type CardProps } from './CardLayout';
import { FittedText } from './FittedText';

export function PersonCard({
  person,
  ...props
}: CardProps & { person: Person }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const eventName = useAppState(
    state => selectEvent(state, person.eventId)?.name,
  );

  function formatCue(text: string): string {
    return props.isRevealed ? text : maskNames(text, person);
  }

  const note = person.showNoteInPractice ? formatCue(person.note) : '';
  const groupNames = eventName ? [eventName, ...person.tags] : person.tags;
  const otherNames = [person.altName, person.pinyin].filter(Boolean);
  const noteText = note ? (
    <Text color="muted" isCentered>
      {note}
    </Text>
  ) : null;

  const fallback = (
    <>
      {props.isRevealed ? (
        <Avatar name={person.name} size={avatarSizes.lg} />
      ) : (
        <View style={styles.silhouette}>
          <Icon name="person" size="xl" color="primary" />
        </View>
      )}
      {note ? <FittedText text={note} /> : null}
      {groupNames.length > 0 && (
        <Text preset="bodyStrong" color="primary" isCentered>
          {formatCue(groupNames.join(' · '))}
        </Text>
      )}
      <Text preset="secondary" color="primary" isCentered>
        {t('practice.session.added', {
          date: formatDate(parseISO(person.createdAt), 'date'),
        })}
      </Text>
    </>
  );

  return (
    <CardLayout
      {...props}
      photoFileName={person.photoFileName}
      contentFit="cover"
      fallback={fallback}
      renderFront={hasPhoto => (
        <>
          <Text role="heading" preset="heading" isCentered>
            {t('practice.session.personQuestion')}
          </Text>
          {hasPhoto && noteText}
        </>
      )}
      renderBack={hasPhoto => (
        <>
          <FittedText text={person.name} />
          {otherNames.length > 0 && (
            <Text preset="bodyStrong" color="primary" isCentered>
              {otherNames.join(' · ')}
            </Text>
          )}
          {hasPhoto && noteText}
          {hasPhoto && groupNames.length > 0 && (
            <View style={styles.badges}>
              {groupNames.map((name, index) => (
                <Badge key={index} label={name} />
              ))}
            </View>
          )}
        </>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  silhouette: {
    width: avatarSizes.lg,
    height: avatarSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
}));
