import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { useAppState } from '../../hooks/useAppState';
import { selectMyCard } from '../../store/selectors/settings';
import { avatarSizes, radii, sizes, spacing } from '../../theme/tokens';
import { PersonAvatar } from '../people/PersonAvatar';
import { Card, Icon, IconButton, ListRow, Text, Touchable } from '../ui';

/** The user's own card, at the top of the You tab. */
export function MyCardRow(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const myCard = useAppState(selectMyCard);
  const openForm = () => navigation.navigate('MyCardForm');

  if (!myCard) {
    return (
      <Card isPadded={false}>
        <ListRow
          title={t('swap.createCard')}
          subtitle={t('swap.createCardHint')}
          label={t('swap.createCard')}
          leading={
            <View style={styles.placeholder}>
              <Icon name="person" size="xl" color="primary" />
            </View>
          }
          hasChevron
          onPress={openForm}
        />
      </Card>
    );
  }
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        label={`${t('swap.myCard')}, ${myCard.name}`}
        onPress={openForm}
        style={styles.details}
      >
        <PersonAvatar person={myCard} size={avatarSizes.lg} />
        <View style={styles.text}>
          <Text preset="heading" numberOfLines={2}>
            {myCard.name}
          </Text>
          <Text preset="secondary" color="muted" numberOfLines={2}>
            {myCard.note || t('swap.myCard')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="qr-code-outline"
        variant="outlined"
        color="primary"
        label={t('swap.showCard')}
        onPress={() => navigation.navigate('SwapCards', { tab: 'myCard' })}
      />
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    padding: spacing.md,
  },
  text: { flex: 1 },
  placeholder: {
    width: avatarSizes.lg,
    height: avatarSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: tones.primary.tint,
  },
}));
