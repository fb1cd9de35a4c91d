import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../domain/people/initials';
import { avatarSizes, fixedColors, radii } from '../../theme/tokens';
import { Photo } from './Photo';
import { Text } from './Text';

const INITIALS_SCALE = 0.36;

interface Props {
  name: string;
  uri?: string;
  size?: number;
  shape?: 'circle' | 'square';
}

function getStableColor(name: string): string | undefined {
  const sum = Array.from(name).reduce(
    (total, character) => total + character.charCodeAt(0),
    0,
  );
  return fixedColors.avatars[sum % fixedColors.avatars.length];
}

/** Shows the photo at `uri`, or initials if there is none or its file is missing. */
export function Avatar({
  name,
  uri,
  size = avatarSizes.md,
  shape = 'circle',
}: Props): ReactElement {
  const [failedUri, setFailedUri] = useState<string>();
  const frame = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? radii.full : radii.lg,
  };
  if (uri && uri !== failedUri) {
    return <Photo uri={uri} style={frame} onError={() => setFailedUri(uri)} />;
  }
  const font = { fontSize: size * INITIALS_SCALE, lineHeight: size / 2 };
  return (
    <View
      aria-hidden
      style={[
        styles.initials,
        frame,
        { backgroundColor: getStableColor(name) },
      ]}
    >
      <Text
        preset="bodyStrong"
        color="white"
        allowFontScaling={false}
        style={font}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { alignItems: 'center', justifyContent: 'center' },
});
