import type { ReactElement } from 'react';

import { InitialsAvatar } from '@/components/atoms/InitialsAvatar';
import { ScrollBody } from '@/components/templates/ScrollBody';
import { TabScreen } from '@/components/templates/TabScreen';
import { useAccount } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useProfileQuery } from '@/hooks/profile';
import { useGuardSite } from '@/hooks/shift';
import { getFirstName } from '@/utils/textFormats';
import { formatGreeting } from '@/utils/timeFormats';

import { ShiftSection } from './ShiftSection';

export function HomeTab(): ReactElement {
  const { queryClient, shifts } = useAccount();
  const name = useProfileQuery().data?.name;
  const site = useGuardSite();
  const greeting = formatGreeting(useCurrentTime(60_000), site?.timezone);

  return (
    <TabScreen
      accessory={name && <InitialsAvatar name={name} />}
      overline={name ? `${greeting}, ${getFirstName(name)}` : greeting}
      title={site?.name ?? 'Night Patrol'}
    >
      <ScrollBody
        onRefresh={() => Promise.all([queryClient.invalidateQueries(), shifts.refresh()])}
      >
        <ShiftSection />
      </ScrollBody>
    </TabScreen>
  );
}
