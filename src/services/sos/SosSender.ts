import type { AccountCore } from '@/services/account/AccountCore';
import type { QueueBodies, QueueItem, QueueWriter } from '@/services/sync/types';
import type { OpenSos } from '@/store/sos';

import { getErrorCode } from '@/data/ApiError';
import { createSos, defineSosQuery, resolveSos } from '@/data/sos';
import { selectOpenSos, setSosSent } from '@/store/sos';

export type ShiftFields = Pick<OpenSos, 'shiftId' | 'siteId'>;
type SosRequest = QueueBodies['sos'];

/** Delivers alerts and their resolutions through the SOS queue. */
export class SosSender {
  private readonly alerts: QueueWriter<SosRequest>;
  private readonly resolutions: QueueWriter<QueueBodies['sosResolution']>;

  constructor(
    private readonly core: AccountCore,
    private readonly onAlertSent: () => void,
  ) {
    this.alerts = core.queues.sos.register('sos', { send: ([item]) => this.sendAlert(item) });
    this.resolutions = core.queues.sos.register('sosResolution', {
      send: ([{ body }]) => this.sendResolution(body),
    });
  }

  enqueueAlert({ id, shiftId, siteId, startedAt }: OpenSos): void {
    const body = { id, shiftId, siteId, startedAt, ...this.getPositionFields() };
    void this.alerts.enqueue({ body, id, label: 'SOS' });
    // The request does not wait for the item to be stored.
    this.core.queues.sos.flush();
  }

  enqueueResolution(alertId: string): void {
    void this.resolutions.enqueue({
      body: { alertId, resolvedAt: this.core.clock.getIsoTime() },
      dependsOn: alertId,
      id: `${alertId}:resolution`,
      label: "SOS: I'm safe",
    });
  }

  copyItemsFrom(other: SosSender, shiftFields: ShiftFields): void {
    for (const item of other.alerts.getItems()) {
      void this.alerts.enqueue({ ...item, body: { ...item.body, ...shiftFields } });
    }
    for (const item of other.resolutions.getItems()) {
      void this.resolutions.enqueue(item);
    }
  }

  /** The ids of the alerts whose resolution is queued. */
  listResolvedAlertIds(): string[] {
    return this.resolutions.getItems().map(({ body }) => body.alertId);
  }

  private async sendAlert({ body, id, offline }: QueueItem<SosRequest>): Promise<void> {
    const { apiClient, queryClient, store } = this.core;
    // The e-mail holds this position, and the guard may have moved while the SOS was queued.
    const isOpen = selectOpenSos(store.getState())?.id === id;
    const position = isOpen ? this.getPositionFields() : {};
    // Without it, the admins would be mailed a call for help that is already over.
    const resolvedAt = this.findResolutionTime(id);
    const alert = await createSos(apiClient, { ...body, ...position, offline, resolvedAt });
    queryClient.setQueryData(defineSosQuery(apiClient, id).queryKey, alert);
    store.dispatch(setSosSent({ id, sentAt: alert.receivedAt }));
    this.onAlertSent();
  }

  private async sendResolution({
    alertId,
    resolvedAt,
  }: QueueBodies['sosResolution']): Promise<void> {
    try {
      await resolveSos(this.core.apiClient, alertId, resolvedAt);
    } catch (error) {
      // A database restore can lose the alert. Retrying forever would then block sign-out.
      if (getErrorCode(error) !== 'not_found') {
        throw error;
      }
    }
  }

  private findResolutionTime(alertId: string): string | undefined {
    return this.resolutions.getItems().find(({ body }) => body.alertId === alertId)?.body
      .resolvedAt;
  }

  private getPositionFields(): Pick<SosRequest, 'lat' | 'lng' | 'positionAt'> {
    const fix = this.core.location.lastFix;
    return fix
      ? { lat: fix.lat, lng: fix.lng, positionAt: new Date(fix.timestamp).toISOString() }
      : {};
  }
}
