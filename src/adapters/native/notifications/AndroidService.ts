import type { OngoingNotification } from '@/adapters/notifications';

import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { AppState } from 'react-native';

import { nativePermissions } from '../permissions';
import DeviceWake from '../specs/NativeDeviceWakeAndroid';
import { prepareAndroidContent } from './androidContent';

const { FOREGROUND_SERVICE_TYPE_LOCATION, FOREGROUND_SERVICE_TYPE_SPECIAL_USE } =
  AndroidForegroundServiceType;

/** A stop only sends an intent. Android crashes the app if a start reaches the stopping service. */
const RESTART_DELAY_MS = 1000;

interface RunningService {
  finishTask: () => void;
  /** React Native runs timers in the background only while a headless task is pending. */
  task: Promise<void>;
  usesLocation: boolean;
}

function createRunningService(): RunningService {
  let finishTask!: () => void;
  const task = new Promise<void>((resolve) => {
    finishTask = resolve;
  });
  return { finishTask, task, usesLocation: false };
}

/** notifee's foreground service and its wake lock. Calls to `update` must not overlap. */
export class AndroidService {
  private running: null | RunningService = null;

  constructor() {
    notifee.registerForegroundService(async () => this.running?.task);
  }

  update(notification: null | OngoingNotification): Promise<void> {
    return notification ? this.show(notification) : this.stop();
  }

  private async show({ body, title, usesLocation }: OngoingNotification): Promise<void> {
    const needsLocation = usesLocation && (await nativePermissions.isGranted('location'));
    const content = await prepareAndroidContent('ongoing', title, body);
    // Android crashes an app that starts the service, or adds the location type, in the
    // background, and one that claims the location type without the permission.
    const isVisible = AppState.currentState === 'active';
    if (!this.running && !isVisible) {
      return;
    }
    const service = this.running ?? createRunningService();
    service.usesLocation = needsLocation && (isVisible || service.usesLocation);
    this.running = service;
    DeviceWake?.setWakeLockHeld(true);
    const serviceType = service.usesLocation
      ? FOREGROUND_SERVICE_TYPE_LOCATION
      : FOREGROUND_SERVICE_TYPE_SPECIAL_USE;
    await notifee.displayNotification({
      ...content,
      android: {
        ...content.android,
        asForegroundService: true,
        foregroundServiceTypes: [serviceType],
      },
      // notifee ignores a second service notification with another id.
      id: 'foreground-service',
    });
  }

  private async stop(): Promise<void> {
    const service = this.running;
    if (!service) {
      return;
    }
    this.running = null;
    DeviceWake?.setWakeLockHeld(false);
    await notifee.stopForegroundService();
    await new Promise<void>((resolve) => setTimeout(resolve, RESTART_DELAY_MS));
    service.finishTask();
  }
}
