import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { formatDate } from '../../i18n/dates';
import { avatarSizes, radii } from '../../theme/tokens';
import { Text } from '../ui';

/** Decorative: the text beside it gives the full `date`. */
export function DateTile({ date }: { date: string }): ReactElement {
  const styles = useStyles();
  const time = parseISO(date);
  return (
    <View aria-hidden style={styles.tile}>
      <Text preset="overline" color="primary" allowFontScaling={false}>
        {formatDate(time, 'weekday')}
      </Text>
      <Text preset="heading" color="primary" allowFontScaling={false}>
        {time.getDate()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  tile: {
    width: avatarSizes.md,
    height: avatarSizes.md,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.lg,
    backgroundColor: tones.primary.tint,
  },
}));
