import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/createStyles';
import { radii, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface Props extends OverlayProps {
  title: string;
  /** Set to false when the content is rows, which have their own padding. */
  isPadded?: boolean;
}

export function Sheet({
  title,
  isPadded = true,
  children,
  ...overlayProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay position="bottom" {...overlayProps}>
      <View
        style={[
          styles.sheet,
          {
            marginTop: insets.top + spacing.lg,
            paddingBottom: insets.bottom + spacing.sm,
          },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" preset="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            color="muted"
            label={t('common.close')}
            onPress={overlayProps.onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={isPadded && styles.padded}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: isDark ? colors.surface : colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  padded: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
