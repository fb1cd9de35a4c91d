import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardChange } from '../../domain/qr';
import { ListRow, SelectionMark } from '../ui';

interface Props {
  change: CardChange;
  eventName?: string;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

export function CardChangeRow({
  change,
  eventName = '',
  isSelected,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={t(`swap.compare.${change.kind}.${change.field}`, { eventName })}
      trailing={<SelectionMark isSelected={isSelected} />}
      onPress={() => onChange(!isSelected)}
    />
  );
}
