import type { ColorName } from '@/assets/theme';
import type { TalkState, TransmissionFailure } from '@/store/talk';

import { getFirstName } from '@/utils/textFormats';
import { formatStopwatch } from '@/utils/timeFormats';

const MAX_TRANSMISSION_MS = 60_000;
const COUNTDOWN_MS = 10_000;

interface StatusText {
  detail: string;
  detailColor?: ColorName;
  title: string;
  titleColor?: ColorName;
}

const FAILURE_TEXTS: Record<TransmissionFailure, StatusText> = {
  audio_focus_denied: { detail: 'An alarm or recording is on', title: 'Cannot talk now' },
  audio_timeout: { detail: 'Release and try again', title: 'No sound was sent' },
  busy: { detail: 'Wait for your turn', title: 'Channel busy' },
  duration_exceeded: { detail: 'Hold again to go on', title: 'One minute is up' },
};

function describeLiveStatus(elapsedMs: number, hasListeners: boolean): StatusText {
  const title = `You're live, ${formatStopwatch(elapsedMs)}`;
  const remainingMs = Math.max(0, MAX_TRANSMISSION_MS - elapsedMs);
  if (!hasListeners) {
    return { detail: 'Nobody is listening', detailColor: 'warning', title };
  }
  if (remainingMs <= COUNTDOWN_MS) {
    return { detail: `${Math.ceil(remainingMs / 1000)} s left`, detailColor: 'warning', title };
  }
  return { detail: 'Release to stop', title };
}

export function describeStatus(talk: TalkState, userId: string, now: number): StatusText {
  const { connection, members, speaker, transmission } = talk;
  if (connection === 'reconnecting') {
    return { detail: 'Nobody can hear you yet', title: 'Reconnecting', titleColor: 'warning' };
  }
  if (!members) {
    return { detail: 'One moment', title: 'Joining the channel' };
  }
  if (transmission.status === 'failed') {
    return { ...FAILURE_TEXTS[transmission.failure], titleColor: 'warning' };
  }
  if (speaker) {
    const title = `${getFirstName(speaker.name)} is speaking`;
    return { detail: 'Reply when they finish', title, titleColor: 'success' };
  }
  const listenerCount = members.filter(({ id, isOnline }) => isOnline && id !== userId).length;
  if (transmission.status === 'live') {
    return describeLiveStatus(now - transmission.startedAt, listenerCount > 0);
  }
  if (transmission.status === 'requesting') {
    return { detail: 'Keep holding', title: 'Going live' };
  }
  return listenerCount > 0
    ? { detail: `${listenerCount} listening`, title: 'Hold to talk' }
    : { detail: 'Nobody is listening', detailColor: 'warning', title: 'Hold to talk' };
}
