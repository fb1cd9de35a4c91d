import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';
import { IconButton, ProgressBar, Text } from '../../ui';

interface Props {
  /** The index of the current card; `total` once every card is answered. */
  index: number;
  total: number;
  /** Replaces going back in the navigator. */
  onExit?(): void;
  /** The trailing button. */
  children: ReactNode;
}

export function SessionHeader({
  index,
  total,
  onExit,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const position = Math.min(index + 1, total);
  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={onExit ?? navigation.goBack}
      />
      <View style={styles.progress}>
        <ProgressBar
          label={t('practice.session.progress', { position, total })}
          value={index}
          total={total}
        />
      </View>
      <Text aria-hidden preset="secondary" color="muted" style={styles.count}>
        {`${position} / ${total}`}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  progress: { flex: 1, marginRight: spacing.sm },
  count: { fontVariant: ['tabular-nums'] },
});
