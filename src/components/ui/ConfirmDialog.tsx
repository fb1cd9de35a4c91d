import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel"; null leaves the button out. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  /** Runs after the dialog has gone. */
  onConfirm(): void;
  /** Called by both buttons. */
  onClose(): void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { deferAction, runDeferredAction } = useDeferredAction();
  return (
    <Overlay
      position="center"
      isVisible={isVisible}
      onClose={onClose}
      onHidden={runDeferredAction}
    >
      <View role="alertdialog" testID="confirmDialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.text}>
          <Text role="heading" preset="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => {
            deferAction(onConfirm);
            onClose();
          }}
        />
        {cancelLabel !== null && (
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
        )}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: isDark ? colors.surface : colors.background,
  },
  text: { gap: spacing.sm, paddingBottom: spacing.sm },
}));
