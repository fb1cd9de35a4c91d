import { useState, type ReactElement, type ReactNode } from 'react';
import { Icon, ListRow, Sheet, type IconName } from '../ui';

interface Props {
  icon: IconName;
  title: string;
  value: string;
  /** The content of the sheet. */
  children: ReactNode;
}

/** Shows a setting's `value`, and opens its options in a sheet. */
export function SheetRow({
  icon,
  title,
  value,
  children,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<Icon name={icon} color="primary" />}
        title={title}
        value={value}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}
