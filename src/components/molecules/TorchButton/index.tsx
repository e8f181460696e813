import type { ReactElement } from 'react';

import FlashlightIcon from 'lucide-react-native/icons/flashlight';

import { colors, tintColor } from '@/assets/theme';
import { IconButton } from '@/components/atoms/IconButton';

interface Props {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Drawn over a camera image. */
export function TorchButton({ isOn, onChange }: Props): ReactElement {
  return (
    <IconButton
      backgroundColor={isOn ? colors.warning : tintColor('black', 0.6)}
      color={isOn ? 'background' : 'text'}
      icon={FlashlightIcon}
      label={isOn ? 'Turn torch off' : 'Turn torch on'}
      onPress={() => onChange(!isOn)}
    />
  );
}
