import type { ComponentProps, ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import ScanQrCodeIcon from 'lucide-react-native/icons/scan-qr-code';

import { Button } from '@/components/atoms/Button';

export function ScanButton({ style }: Pick<ComponentProps<typeof Button>, 'style'>): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      icon={ScanQrCodeIcon}
      label="Scan checkpoint"
      onPress={() => navigation.navigate('Scan')}
      style={style}
    />
  );
}
