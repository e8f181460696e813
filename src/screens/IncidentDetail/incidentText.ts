import type { Incident } from '@/data/incidents';

import {
  CATEGORY_APPEARANCE,
  SEVERITY_APPEARANCE,
  STATUS_APPEARANCE,
} from '@/utils/incidentLabels';
import { toZonedTime } from '@/utils/timeFormats';

/** For the share sheet. It has no media URL, because a URL carries the user's access. */
export function formatIncidentText(incident: Incident): string {
  const time = toZonedTime(incident.occurredAt, incident.timezone).toFormat('d LLL yyyy, HH:mm');
  return [
    `Incident ${incident.number}: ${incident.title}`,
    `${incident.siteName}, ${time}`,
    `Reported by ${incident.guardName}`,
    `Category: ${CATEGORY_APPEARANCE[incident.category].label}`,
    `Severity: ${SEVERITY_APPEARANCE[incident.severity].label}`,
    `Status: ${STATUS_APPEARANCE[incident.status].label}`,
    incident.description && `\n${incident.description}`,
    incident.closedNote && `\nClosing note: ${incident.closedNote}`,
  ]
    .filter(Boolean)
    .join('\n');
}
