import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { sizes } from '../../theme/tokens';
import { Card } from './Card';

/** A card of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: { borderTopWidth: sizes.border, borderTopColor: colors.border },
}));
