import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeProvider';
import { fixedColors } from '../../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, so that its target is larger than the switch. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            testID="switch"
            value={isOn}
            thumbColor={fixedColors.white}
            trackColor={{ false: tones.neutral.fill, true: tones.primary.fill }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
