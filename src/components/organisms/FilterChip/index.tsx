import type { ReactElement } from 'react';

import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Chip } from '@/components/atoms/Chip';
import { OptionSheet } from '@/components/organisms/OptionSheet';

interface Props<Value> {
  /** Replaces the current option's label on the chip. */
  label?: string;
  onChange: (value: Value) => void;
  options: readonly { label: string; value: Value }[];
  title: string;
  value: Value;
}

/** A chip that shows the current option and opens the others. */
export function FilterChip<Value>({ label, ...props }: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const currentOption = props.options.find(({ value }) => value === props.value);
  return (
    <>
      <Chip
        icon={ChevronDownIcon}
        label={label ?? currentOption?.label ?? props.title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
