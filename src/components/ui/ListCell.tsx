import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * The `CellRendererComponent` of every FlashList. The default cell throws if
 * its layout event arrives after `data` has shrunk below its `index`.
 */
export function ListCell({ index, onLayout, ...props }: Props): ReactElement {
  const listContext = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={event => {
        if (listContext?.getRef()?.getLayout(index)) {
          onLayout?.(event);
        }
      }}
    />
  );
}
