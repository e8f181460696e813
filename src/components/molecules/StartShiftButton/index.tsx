import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import PlayIcon from 'lucide-react-native/icons/play';

import { Button } from '@/components/atoms/Button';

interface Props {
  siteId: string;
}

export function StartShiftButton({ siteId }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      icon={PlayIcon}
      label="Start shift"
      onPress={() => navigation.navigate('StartShift', { siteId })}
    />
  );
}
