import type { ReactNode } from 'react';
import type { Icon } from './icon';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { Sheet } from './Sheet';

export type MenuItem = {
  label: string;
  description?: string;
  icon?: Icon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

type MenuSheetProps = { isVisible: boolean; title: string; items: readonly MenuItem[]; onClose: () => void };

/** Calls `onClose` before the chosen item's `onPress`. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListSection isOnSurface>
        {items.map(({ label, description, icon, isDestructive, isDisabled, onPress }) => (
          <ListRow
            key={label}
            type={isDestructive ? 'destructive' : 'action'}
            title={label}
            subtitle={description}
            icon={icon}
            isDisabled={isDisabled}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
