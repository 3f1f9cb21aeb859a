import type { ReactNode } from 'react';
import type { Icon } from './icon';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { Sheet } from './Sheet';

type SheetOption<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: Icon;
  isDisabled?: boolean;
};

type OptionSheetProps<Value> = {
  isVisible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** Picks one value. Calls `onClose` before `onChange`. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListSection isOnSurface>
        {options.map((option) => (
          <ListRow
            key={option.label}
            type="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isChecked={option.value === value}
            isDisabled={option.isDisabled}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
