import type { ReactElement } from 'react';

import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Chip } from '@/components/atoms/Chip';
import { OptionSheet } from '@/components/organisms/OptionSheet';

interface Props<Value> {
  onChange: (value: Value) => void;
  options: readonly { label: string; value: Value }[];
  title: string;
  value: Value;
}

/** A chip that shows the current option and opens the others. */
export function FilterChip<Value>(props: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={ChevronDownIcon}
        label={props.options.find(({ value }) => value === props.value)?.label ?? props.title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
