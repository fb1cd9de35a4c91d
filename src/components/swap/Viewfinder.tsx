import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/AppContextProvider';
import type { ScannerViewProps } from '../../services/qrScanner';
import { fixedColors, radii, spacing } from '../../theme/tokens';
import { IconButton, Text } from '../ui';

const MIN_CAMERA_HEIGHT = 268;
const MAX_TARGET_HEIGHT = 320;

interface Props extends Pick<
  ScannerViewProps,
  'isActive' | 'onScan' | 'onUnavailable'
> {
  isPermitted: boolean;
  hint: string;
}

/** The camera picture with aiming corners, a hint and the torch button. */
export function Viewfinder({
  isPermitted,
  hint,
  ...scannerProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { ScannerView } = useServices().qrScanner;
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (!isPermitted) {
    return (
      <View style={[styles.viewfinder, styles.camera]}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={fixedColors.white}
        />
      </View>
    );
  }
  return (
    <View style={styles.viewfinder}>
      <View style={styles.bar}>
        <Text preset="secondaryStrong" color="white" style={styles.hint}>
          {hint}
        </Text>
        {hasTorch && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t(
              isTorchOn ? 'swap.scanner.torchOff' : 'swap.scanner.torchOn',
            )}
            variant={isTorchOn ? 'filled' : 'plain'}
            color="white"
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
      <View style={styles.camera}>
        <ScannerView
          {...scannerProps}
          isTorchOn={isTorchOn}
          onStart={camera => setHasTorch(camera.hasTorch)}
        />
        <View style={[StyleSheet.absoluteFill, styles.targetArea]}>
          <View style={styles.target}>
            <View style={[styles.corner, styles.topLeft]} />
            <View style={[styles.corner, styles.topRight]} />
            <View style={[styles.corner, styles.bottomLeft]} />
            <View style={[styles.corner, styles.bottomRight]} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: fixedColors.black,
  },
  camera: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_CAMERA_HEIGHT,
  },
  targetArea: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  target: { width: '84%', height: '84%', maxHeight: MAX_TARGET_HEIGHT },
  corner: {
    position: 'absolute',
    width: spacing.xxl,
    height: spacing.xxl,
    borderColor: fixedColors.white,
    borderTopWidth: spacing.xs,
    borderLeftWidth: spacing.xs,
    borderTopLeftRadius: radii.xl,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  hint: { flex: 1, padding: spacing.sm },
});
