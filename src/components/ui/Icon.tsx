import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { useTheme } from '../../context/ThemeProvider';
import { iconSizes, type Tone } from '../../theme/tokens';
import { getContentColor, type ContentColor } from './Text';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ContentColor;
  /** Uses the brighter `fill` of a tone, for illustrations. */
  fillTone?: Tone;
}

/** Decorative: the control around it carries the label. */
export function Icon({
  name,
  size = 'md',
  color = 'default',
  fillTone,
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <Ionicons
      name={name}
      size={iconSizes[size]}
      color={
        fillTone ? theme.tones[fillTone].fill : getContentColor(theme, color)
      }
      aria-hidden
    />
  );
}
