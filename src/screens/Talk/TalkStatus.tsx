import type { ReactElement } from 'react';

import { View } from 'react-native';

import { AppText } from '@/components/atoms/AppText';
import { useAccount, useAccountState } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';

import { describeStatus } from './describeStatus';

const LIVE_REFRESH_MS = 250;
const IDLE_REFRESH_MS = 60_000;

/** Always two lines, so that the button does not move under the thumb. */
export function TalkStatus(): ReactElement {
  const { userId } = useAccount();
  const talk = useAccountState((state) => state.talk);
  const isLive = talk.transmission.status === 'live';
  const now = useCurrentTime(isLive ? LIVE_REFRESH_MS : IDLE_REFRESH_MS);
  const { detail, detailColor, title, titleColor } = describeStatus(talk, userId, now);

  // A screen reader that read the stopwatch aloud would be transmitted.
  return (
    <View aria-live={isLive ? 'off' : 'polite'}>
      <AppText
        adjustsFontSizeToFit
        color={titleColor}
        ellipsizeMode="middle"
        isCentered
        numberOfLines={1}
        variant="heading"
      >
        {title}
      </AppText>
      <AppText
        adjustsFontSizeToFit
        color={detailColor ?? 'textSecondary'}
        isCentered
        numberOfLines={1}
        variant="caption"
      >
        {detail}
      </AppText>
    </View>
  );
}
