import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../../hooks/createStyles';
import { useAppState } from '../../../hooks/useAppState';
import { formatDueTime } from '../../../i18n/dates';
import { avatarSizes, radii, spacing } from '../../../theme/tokens';
import { Button, Icon, Text } from '../../ui';

interface Props {
  nextDueAt: string;
  onPractise(): void;
}

export function CaughtUpCard({ nextDueAt, onPractise }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useAppState(state => state.now);
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View style={styles.disc}>
          <Icon name="checkmark" size="xl" color="white" />
        </View>
        <View style={styles.text}>
          <Text role="heading" preset="title">
            {t('practice.home.nothingDue')}
          </Text>
          <Text preset="secondary" color="solid">
            {t('practice.home.caughtUp', {
              time: formatDueTime(nextDueAt, now),
            })}
          </Text>
        </View>
      </View>
      <Button
        variant="plain"
        label={t('common.practiseAnyway')}
        onPress={onPractise}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: tones.solid.tint,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: {
    width: avatarSizes.md,
    height: avatarSizes.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: tones.solid.fill,
  },
  text: { flex: 1 },
  button: { backgroundColor: colors.background },
}));
