import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text, type ContentColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Partial<
  Omit<TouchableProps, 'children'>
> {
  title: string;
  titleColor?: ContentColor;
  subtitle?: string;
  /** A current setting, shown before `trailing`. */
  value?: string;
  /** Limits the title and subtitle, for rows of long lists. */
  maxLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A row inside a `Card`, `RowGroup` or `Sheet`. It is a button if it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  maxLineCount,
  leading,
  trailing,
  hasChevron,
  label,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text
          preset="bodyStrong"
          color={titleColor}
          numberOfLines={maxLineCount}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text preset="secondary" color="muted" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          preset="secondary"
          color="muted"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="muted" />}
    </>
  );
  if (!touchableProps.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      label={label ?? [title, subtitle, value].filter(Boolean).join(', ')}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.rowGap,
    paddingHorizontal: spacing.md,
    paddingVertical: sizes.rowGap,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
