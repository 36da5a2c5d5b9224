import { type ReactNode, useState } from 'react';
import { CardGroup } from './Card';
import { Chip } from './Chips';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { CheckIcon } from './icons';
import { ListRow } from './ListRow';
import type { SelectionProps } from './SegmentedControl';

/** A chip that opens a list of options. `undefined` means no filter. */
export function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value | undefined>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        hasMenu
        label={selectedOption?.label ?? label}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <CardGroup>
            {[{ value: undefined, label: 'All' }, ...options].map((option, index) => (
              <ListRow
                key={index}
                title={option.label}
                trailing={option.value === value && <Icon icon={CheckIcon} tone="accent" />}
                onPress={() => {
                  onChange(option.value);
                  setIsOpen(false);
                }}
              />
            ))}
          </CardGroup>
        </Dialog>
      )}
    </>
  );
}
