import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventChip } from '../../components/events/EventChip';
import {
  Avatar,
  Button,
  Header,
  Notice,
  Screen,
  Text,
} from '../../components/ui';
import { spacing } from '../../theme/tokens';
import type { CardDraft } from './useCardDraft';

/** Larger than this, a photo of 96 pixels looks blurred. */
const PHOTO_SIDE = 160;

export function NewPersonPreview({
  draft,
}: {
  draft: CardDraft;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={<Header exit="close" title={t('swap.preview.title')} />}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={navigation.goBack}
            style={styles.button}
          />
          <Button
            label={t('common.save')}
            isDisabled={draft.isPhotoLoading}
            isPending={draft.isSaving}
            onPress={draft.addPerson}
            style={styles.button}
          />
        </View>
      }
    >
      <View style={styles.card}>
        <Avatar
          name={draft.name}
          uri={draft.photoUri}
          size={PHOTO_SIDE}
          shape="square"
        />
        <Text role="heading" preset="display" isCentered style={styles.name}>
          {draft.name}
        </Text>
        {draft.note ? (
          <Text color="muted" isCentered style={styles.note}>
            {draft.note}
          </Text>
        ) : null}
        <EventChip eventId={draft.eventId} onChange={draft.setEventId} />
      </View>
      {draft.isPhotoDropped && (
        <Notice tone="slipping" message={t('swap.preview.photoDropped')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
  note: { alignSelf: 'stretch' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
