import { FakeNotifications } from '../../../../dev/fakes/notifications';
import { ForegroundService } from '../ForegroundService';

const SOS = { body: 'Help is being called', title: 'SOS', usesLocation: false };
const SHIFT = { body: 'Harbor Gate', title: 'On shift', usesLocation: true };

let notifications: FakeNotifications;
let service: ForegroundService;

beforeEach(() => {
  notifications = new FakeNotifications();
  service = new ForegroundService(notifications);
});

it('shows the most important claim, not the latest', () => {
  service.setClaim('sos', SOS);
  service.setClaim('shift', SHIFT);

  expect(notifications.ongoingNotification?.title).toBe('SOS');
});

it('uses location while any claim does', () => {
  service.setClaim('shift', SHIFT);
  service.setClaim('sos', SOS);

  expect(notifications.ongoingNotification?.usesLocation).toBe(true);
});

it('returns to the remaining claim when one is withdrawn', () => {
  service.setClaim('shift', SHIFT);
  service.setClaim('sos', SOS);

  service.setClaim('sos', null);

  expect(notifications.ongoingNotification).toEqual(SHIFT);
});

it('stops when the last claim is withdrawn', () => {
  service.setClaim('shift', SHIFT);

  service.setClaim('shift', null);

  expect(notifications.ongoingNotification).toBeNull();
});
