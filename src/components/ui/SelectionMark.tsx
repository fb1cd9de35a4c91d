import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** The indicator of a row whose role is `checkbox` or `radio`. */
export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size="lg"
      color={isSelected ? 'primary' : 'muted'}
    />
  );
}
