import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';

import { Button } from '@/components/atoms/Button';

interface Props {
  siteId: string;
}

export function SitePeopleFooter({ siteId }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Button
        icon={UsersIcon}
        label="Add from your team"
        onPress={() => navigation.navigate('SiteMemberPicker', { siteId })}
        variant="secondary"
      />
      <Button
        icon={UserPlusIcon}
        label="Invite someone"
        onPress={() => navigation.navigate('InviteUser', { siteId })}
      />
    </>
  );
}
