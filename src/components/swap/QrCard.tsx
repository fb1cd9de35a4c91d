import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { getQuietZoneRatio } from '../../domain/qr';
import { fixedColors, sizes, spacing } from '../../theme/tokens';
import { Card, Text } from '../ui';

const MAX_CARD_WIDTH = 480;

interface Props {
  title: string;
  subtitle: string;
  leading: ReactNode;
  /** Undefined while the payload is being built. */
  payload: string | undefined;
  codeLabel: string;
  /** Shown below the code. */
  children?: ReactNode;
}

/** An ID card as wide as a padded screen. Its code is black on white in both themes. */
export function QrCard({
  title,
  subtitle,
  leading,
  payload,
  codeLabel,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth - 2 * spacing.md, MAX_CARD_WIDTH);
  const side = width - 2 * sizes.border;
  return (
    <Card isPadded={false} style={[styles.card, { width }]}>
      <View style={styles.band}>
        {leading}
        <View style={styles.text}>
          <Text preset="heading" color="white" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text preset="secondary" color="white" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      <View
        accessible
        role={payload ? 'img' : 'progressbar'}
        aria-label={payload ? codeLabel : t('common.loading')}
        style={[styles.code, { height: side }]}
      >
        {payload ? (
          <QRCode
            value={payload}
            ecl="L"
            size={side}
            quietZone={side * getQuietZoneRatio(payload)}
            color={fixedColors.black}
            backgroundColor={fixedColors.white}
          />
        ) : (
          <ActivityIndicator size="large" color={fixedColors.brand} />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center' },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    padding: spacing.md,
    backgroundColor: fixedColors.brand,
  },
  text: { flex: 1 },
  code: { justifyContent: 'center', backgroundColor: fixedColors.white },
});
