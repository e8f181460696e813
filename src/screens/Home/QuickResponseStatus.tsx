import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';
import type { EmergencyResponse } from '@/data/responses';
import type { Schemas } from '@/data/types';
import type { QueuedResponse } from '@/services/responses/QuickResponseService';
import type { SyncQueue } from '@/services/sync/SyncQueue';

import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/atoms/IconTile';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useAccount } from '@/hooks/account/contexts';
import { useCurrentTime } from '@/hooks/account/useCurrentTime';
import { useLatestResponse, useUnsentResponses } from '@/hooks/responses';
import { useActiveShift } from '@/hooks/shift';
import { describeErrorCode } from '@/utils/errorMessages';
import { RESPONSE_PRESETS } from '@/utils/responsePresets';
import { formatTime } from '@/utils/timeFormats';

const ACKNOWLEDGEMENT_DISPLAY_MS = 15 * 60_000;

interface DeliveryStatus {
  detail: string;
  id: string;
  isFailed?: boolean;
  label: string;
  preset: Schemas['ResponsePreset'];
  tone: Tone;
}

function describeUnsent(item: QueuedResponse, queue: SyncQueue): DeliveryStatus {
  const { id } = item;
  const { preset, shiftId } = item.body;
  // A response waits for its shift's start, so a refused start blocks it too.
  const failureCode = item.failureCode ?? queue.getItem(shiftId)?.failureCode;
  if (failureCode) {
    const detail = `${describeErrorCode(failureCode)} Tap to retry or discard.`;
    return { detail, id, isFailed: true, label: 'Failed', preset, tone: 'dangerText' };
  }
  return item.offline || queue.isStalled
    ? {
        detail: 'Not sent yet. Waiting for a network.',
        id,
        label: 'Queued',
        preset,
        tone: 'warning',
      }
    : { detail: 'On its way to your admins', id, label: 'Sending', preset, tone: 'accentText' };
}

function describeSent(response: EmergencyResponse): DeliveryStatus {
  const { ackAt, ackByName, id, preset, siteTimezone } = response;
  if (ackAt) {
    const detail = `Acknowledged by ${ackByName}, ${formatTime(ackAt, siteTimezone)}`;
    return { detail, id, label: 'Seen', preset, tone: 'success' };
  }
  return { detail: 'Waiting for an admin', id, label: 'Sent', preset, tone: 'accentText' };
}

/** Every unsent response, and this shift's latest until a while after its acknowledgement. */
export function QuickResponseStatus(): null | ReactElement {
  const navigation = useNavigation();
  const { queues } = useAccount();
  const shift = useActiveShift();
  const latestResponse = useLatestResponse();
  const now = useCurrentTime(60_000);
  const statuses = useUnsentResponses()
    .filter(({ id }) => id !== latestResponse?.id)
    .map((item) => describeUnsent(item, queues.records))
    .reverse();

  if (latestResponse && latestResponse.shiftId === shift?.id) {
    const { ackAt } = latestResponse;
    if (!ackAt || now - Date.parse(ackAt) < ACKNOWLEDGEMENT_DISPLAY_MS) {
      statuses.push(describeSent(latestResponse));
    }
  }
  if (statuses.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {statuses.map(({ detail, id, isFailed, label, preset, tone }) => (
        <ListRow
          key={id}
          leading={
            <IconTile icon={RESPONSE_PRESETS[preset].icon} tone={RESPONSE_PRESETS[preset].tone} />
          }
          onPress={isFailed ? () => navigation.navigate('UnsentItems') : undefined}
          subtitle={detail}
          title={RESPONSE_PRESETS[preset].label}
          trailing={<Pill label={label} tone={tone} />}
        />
      ))}
    </RowGroup>
  );
}
