import type { ReactElement } from 'react';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has gone. */
  onPress(): void;
}

interface Props {
  title: string;
  actions: readonly SheetAction[];
  isVisible: boolean;
  onClose(): void;
}

export function ActionSheet({ actions, ...sheetProps }: Props): ReactElement {
  const { deferAction, runDeferredAction } = useDeferredAction();
  return (
    <Sheet {...sheetProps} isPadded={false} onHidden={runDeferredAction}>
      {actions.map(({ icon, title, subtitle, isDestructive, onPress }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          titleColor={isDestructive ? 'danger' : 'default'}
          leading={
            <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
          }
          hasChevron={subtitle !== undefined}
          onPress={() => {
            deferAction(onPress);
            sheetProps.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
