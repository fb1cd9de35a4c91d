import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventChip } from '../../components/events/EventChip';
import {
  Avatar,
  Button,
  Card,
  FormTextField,
  Header,
  Notice,
  Screen,
  Text,
} from '../../components/ui';
import { fixedColors, radii, spacing } from '../../theme/tokens';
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
  const hasCue = Boolean(draft.note || draft.photoUri || draft.isPhotoLoading);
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
      <View style={styles.content}>
        {draft.isPhotoDropped && (
          <Notice tone="slipping" message={t('swap.preview.photoDropped')} />
        )}
        <Card style={styles.card}>
          <View style={styles.band} />
          <View style={styles.photoFrame}>
            <Avatar
              name={draft.name}
              uri={draft.photoUri}
              size={PHOTO_SIDE}
              shape="square"
            />
          </View>
          <Text role="heading" preset="title" isCentered style={styles.text}>
            {draft.name}
          </Text>
          {draft.note ? (
            <Text color="muted" isCentered style={styles.text}>
              {draft.note}
            </Text>
          ) : null}
          <EventChip eventId={draft.eventId} onChange={draft.setEventId} />
        </Card>
        {!hasCue && (
          <FormTextField
            control={draft.noteControl}
            name="note"
            label={t('personForm.note')}
            placeholder={t('personForm.notePlaceholder')}
            hint={t('swap.preview.noCue')}
            returnKeyType="done"
          />
        )}
      </View>
      {draft.discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  card: { alignItems: 'center', paddingTop: spacing.xl },
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: spacing.xl + PHOTO_SIDE / 2,
    backgroundColor: fixedColors.brand,
  },
  photoFrame: {
    padding: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: fixedColors.white,
  },
  text: { alignSelf: 'stretch' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
