import type { SosAlert } from '@/data/sos';

import { getFirstName } from './textFormats';

export interface SosStep {
  label: string;
  status: 'blocked' | 'done' | 'failed' | 'waiting';
  time?: null | string;
}

interface Connection {
  isExpired: boolean;
  isOnline: boolean;
  isStalled: boolean;
}

export function describeUnsentSos({ isExpired, isOnline, isStalled }: Connection): SosStep {
  if (!isOnline) {
    return { label: 'SOS queued, no network', status: 'blocked' };
  }
  if (isExpired) {
    return { label: 'SOS queued, sign in to send it', status: 'blocked' };
  }
  return isStalled
    ? { label: 'SOS queued, still trying', status: 'blocked' }
    : { label: 'Sending your alert', status: 'waiting' };
}

/** What the guard reads after "I'm safe". */
export function describeSosEnd({ isExpired, isOnline, isStalled }: Connection): string {
  if (isExpired) {
    return "SOS ended on this phone. Sign in to tell your admins that you're safe.";
  }
  return isOnline && !isStalled
    ? "SOS ended. Your admins will see that you're safe."
    : "SOS ended on this phone. Your admins won't know until you have a signal.";
}

function describeEmail({ emailSentAt, emailState }: SosAlert): SosStep {
  switch (emailState) {
    case 'failed':
      return { label: 'The e-mail to admins failed', status: 'failed' };
    case 'queued':
      return { label: 'E-mailing admins', status: 'waiting' };
    case 'sent':
      return { label: 'Admins e-mailed', status: 'done', time: emailSentAt };
  }
}

/** `alert` is undefined until the server has answered since the app started. */
export function describeSentSos(sentAt: string, alert: SosAlert | undefined): SosStep[] {
  const label = alert?.positionAt ? 'Alert and location sent' : 'Alert sent';
  const sentStep: SosStep = { label, status: 'done', time: sentAt };
  if (!alert) {
    return [sentStep, { label: 'Waiting for an update', status: 'waiting' }];
  }
  const acknowledgementStep: SosStep = alert.ackByName
    ? { label: `${getFirstName(alert.ackByName)} has seen it`, status: 'done', time: alert.ackAt }
    : { label: 'Waiting for an admin', status: 'waiting' };
  return [sentStep, describeEmail(alert), acknowledgementStep];
}
