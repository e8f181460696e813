import type { NotificationsAdapter, OngoingNotification } from '@/adapters/notifications';

/** Most important first. */
const REASONS = ['sos', 'shift', 'onDuty'] as const;

/** Replaces the body of a guard's notification while the session is expired. */
export const SIGNED_OUT_BODY = 'Signed out. Your admins cannot see where you are.';

type Reason = (typeof REASONS)[number];

/** Android allows one service notification, so the reasons to keep running share it. */
export class ForegroundService {
  private readonly claims: Partial<Record<Reason, null | OngoingNotification>> = {};

  constructor(private readonly notifications: NotificationsAdapter) {}

  /** Null withdraws the claim. The service runs while any claim stands. */
  setClaim(reason: Reason, notification: null | OngoingNotification): void {
    this.claims[reason] = notification;
    const claims = REASONS.flatMap((name) => this.claims[name] ?? []);
    const usesLocation = claims.some((claim) => claim.usesLocation);
    void this.notifications.setOngoingNotification(
      claims[0] ? { ...claims[0], usesLocation } : null,
    );
  }
}
