import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import Building2Icon from 'lucide-react-native/icons/building-2';
import PlusIcon from 'lucide-react-native/icons/plus';

import { StateMessage } from '@/components/molecules/StateMessage';
import { useAccount } from '@/hooks/account/contexts';

export function NoSitesMessage(): ReactElement {
  const navigation = useNavigation();
  const { role } = useAccount();
  if (role !== 'admin') {
    return (
      <StateMessage
        icon={Building2Icon}
        message="Ask your admin to add you to a site. It will appear here."
        title="No site assigned"
      />
    );
  }
  return (
    <StateMessage
      action={{
        icon: PlusIcon,
        label: 'Create site',
        onPress: () => navigation.navigate('SiteForm', {}),
      }}
      icon={Building2Icon}
      message="Add the first place your guards patrol, then print its QR labels."
      title="No sites yet"
    />
  );
}
