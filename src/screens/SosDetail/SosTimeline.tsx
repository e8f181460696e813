import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/assets/theme';
import type { SosAlert } from '@/data/sos';

import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleDashedIcon from 'lucide-react-native/icons/circle-dashed';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import SirenIcon from 'lucide-react-native/icons/siren';

import { colors } from '@/assets/theme';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { formatDateTime } from '@/utils/timeFormats';

interface Step {
  detail: string;
  icon: LucideIcon;
  title: string;
  tone: Tone;
}

const DONE = { icon: CircleCheckIcon, tone: 'success' } as const;
const FAILED = { icon: CircleXIcon, tone: 'dangerText' } as const;
const PENDING = { icon: CircleDashedIcon, tone: 'textSecondary' } as const;

function formatAlertTime(alert: SosAlert, time: string): string {
  return formatDateTime(time, alert.siteTimezone ?? undefined);
}

function buildRaisedStep(alert: SosAlert): Step {
  const startTime = formatAlertTime(alert, alert.startedAt);
  const detail = alert.offline
    ? `${startTime}, with no network. Arrived ${formatAlertTime(alert, alert.receivedAt)}`
    : startTime;
  return { detail, icon: SirenIcon, title: 'SOS raised', tone: 'dangerText' };
}

function buildMailStep(alert: SosAlert): Step {
  if (alert.emailSentAt) {
    return { ...DONE, detail: formatAlertTime(alert, alert.emailSentAt), title: 'Admins e-mailed' };
  }
  return alert.emailState === 'failed'
    ? { ...FAILED, detail: 'It reached no admin', title: 'E-mail failed' }
    : { ...PENDING, detail: 'On its way', title: 'E-mailing the admins' };
}

function buildAcknowledgementStep(alert: SosAlert): Step {
  if (alert.ackAt) {
    const detail = `${alert.ackByName}, ${formatAlertTime(alert, alert.ackAt)}`;
    return { ...DONE, detail, title: 'Acknowledged' };
  }
  const detail = alert.resolvedAt ? 'It ended first' : 'Tell the guard that you have seen it';
  return { ...PENDING, detail, title: 'Not acknowledged' };
}

function buildResolutionStep(alert: SosAlert): Step {
  if (!alert.resolvedAt) {
    return { ...PENDING, detail: 'It ends when the guard holds “I’m safe”', title: 'Still open' };
  }
  const time = formatAlertTime(alert, alert.resolvedAt);
  return alert.closedByAdmin
    ? { ...DONE, detail: `${time}, when the guard's account was closed`, title: 'Closed' }
    : { ...DONE, detail: time, title: 'Guard is safe' };
}

export function SosTimeline({ alert }: { alert: SosAlert }): ReactElement {
  const steps = [
    buildRaisedStep(alert),
    buildMailStep(alert),
    buildAcknowledgementStep(alert),
    buildResolutionStep(alert),
  ];
  return (
    <RowGroup>
      {steps.map(({ detail, icon: Icon, title, tone }) => (
        <ListRow
          key={title}
          leading={<Icon color={colors[tone]} size={22} />}
          subtitle={detail}
          title={title}
        />
      ))}
    </RowGroup>
  );
}
