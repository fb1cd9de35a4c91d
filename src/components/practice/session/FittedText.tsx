import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui';

const LENGTH_PRESETS = [
  { maxLength: 16, preset: 'display' },
  { maxLength: 40, preset: 'title' },
  { maxLength: 120, preset: 'heading' },
] as const;

/** Centred text that is as large as its length allows, and never truncated. */
export function FittedText({ text }: { text: string }): ReactElement {
  const preset = LENGTH_PRESETS.find(
    ({ maxLength }) => text.length <= maxLength,
  )?.preset;
  return (
    <Text preset={preset} isCentered style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { alignSelf: 'stretch' } });
