/** A guard's alerts, made through the API. */
import { randomUUID } from 'node:crypto';

const POSITION = { lat: 51.503_12, lng: 0.018_45 };

function getIsoTime() {
  return new Date().toISOString();
}

export function postSos(guard, fields = {}) {
  return guard.callApi('POST', '/sos', {
    id: randomUUID(),
    startedAt: getIsoTime(),
    ...POSITION,
    ...fields,
  });
}

export function postResponse(guard, shift, preset, note?) {
  const body = { id: randomUUID(), note, preset, sentAt: getIsoTime(), shiftId: shift.id };
  return guard.callApi('POST', '/responses', { ...body, ...POSITION });
}
