import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { avatarSizes, spacing } from '../../theme/tokens';
import { Avatar, Card, Text } from '../ui';

interface Props {
  heading: string;
  name: string;
  note: string;
  photoUri: string | undefined;
  /** Badges below the note. */
  children?: ReactNode;
}

/** One of the two columns that compare a saved person with a scanned card. */
export function CardSummary({
  heading,
  name,
  note,
  photoUri,
  children,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" preset="overline" color="muted" isCentered>
        {heading}
      </Text>
      <Avatar name={name} uri={photoUri} size={avatarSizes.xl} shape="square" />
      <Text preset="bodyStrong" isCentered style={styles.text}>
        {name}
      </Text>
      {note ? (
        <Text preset="secondary" color="muted" isCentered style={styles.text}>
          {note}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
  text: { alignSelf: 'stretch' },
});
