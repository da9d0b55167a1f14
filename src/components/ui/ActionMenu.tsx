import { useRef, type ReactElement } from 'react';

import { CardGroup } from './Card';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs after the menu has closed, so it may open another overlay or a system sheet. */
  onPress: () => void;
}

interface ActionMenuProps {
  isOpen: boolean;
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}

/** Keep it mounted and toggle `isOpen`, or the chosen action never runs. */
export function ActionMenu({ isOpen, title, actions, onClose }: ActionMenuProps): ReactElement {
  const chosenAction = useRef<MenuAction | null>(null);

  function chooseAction(action: MenuAction): void {
    chosenAction.current = action;
    onClose();
  }

  function runChosenAction(): void {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} onClosed={runChosenAction}>
      <CardGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleTone={action.isDestructive ? 'danger' : 'ink'}
            leading={
              <Icon name={action.icon} tone={action.isDestructive ? 'danger' : 'secondary'} />
            }
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
