import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text, type ContentColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MIN_TEXT_WIDTH = 96;

export interface ListRowProps extends Partial<
  Omit<TouchableProps, 'children'>
> {
  title: string;
  titleColor?: ContentColor;
  subtitle?: string;
  /** A current setting, shown before `trailing`. */
  value?: string;
  /** Like `value`, it moves below the text when the row is too narrow for both. */
  badge?: ReactNode;
  /** Limits the subtitle, and the title to at least two lines, for rows of long lists. */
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
  badge,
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
      <View style={styles.body}>
        <View style={[styles.text, !value && styles.flexibleText]}>
          <Text
            preset="bodyStrong"
            color={titleColor}
            numberOfLines={maxLineCount && Math.max(maxLineCount, 2)}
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
          <Text preset="secondary" color="muted" numberOfLines={2}>
            {value}
          </Text>
        ) : null}
        {badge}
      </View>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: sizes.rowGap,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
  flexibleText: {
    flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale(),
    flexShrink: 1,
    minWidth: 0,
  },
});
