import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text
        role="heading"
        preset="title"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

interface HeaderProps extends Partial<TabHeaderProps> {
  exit?: 'back' | 'close';
  /** Replaces going back in the navigator. */
  onExit?(): void;
}

export function Header({
  title,
  exit = 'back',
  onExit,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${exit}`)}
        onPress={onExit ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            preset="bodyStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
      </View>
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
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  tabHeader: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
});
