import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { SelectionMark } from './SelectionMark';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}
