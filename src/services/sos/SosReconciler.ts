import type { AccountCore } from '@/services/account/AccountCore';
import type { OpenSos } from '@/store/sos';

import { defineSosQuery, fetchOwnOpenAlerts } from '@/data/sos';
import { selectOpenSos, setOpenSos } from '@/store/sos';

/** Follows an SOS that was raised or resolved on another phone. */
export class SosReconciler {
  /** The server lists an alert as open until its resolution has arrived. */
  private readonly resolvedIds = new Set<string>();

  constructor(private readonly core: AccountCore) {}

  /** Keeps `reconcile` from opening these alerts again. */
  markResolved(alertIds: string[]): void {
    alertIds.forEach((id) => this.resolvedIds.add(id));
  }

  /** A failure changes nothing: an SOS closes only when the server reports it as resolved. */
  reconcile(): Promise<void> {
    const sos = selectOpenSos(this.core.store.getState());
    return sos ? this.closeIfResolved(sos) : this.loadRemoteAlert();
  }

  private async closeIfResolved({ id, sentAt }: OpenSos): Promise<void> {
    const { apiClient, queryClient, store } = this.core;
    if (!sentAt) {
      return;
    }
    const alert = await queryClient.fetchQuery({ ...defineSosQuery(apiClient, id), staleTime: 0 });
    if (alert.state === 'resolved' && selectOpenSos(store.getState())?.id === id) {
      this.resolvedIds.add(id);
      store.dispatch(setOpenSos(null));
    }
  }

  /** Shows an SOS raised on another phone, so that the guard can resolve it here. */
  private async loadRemoteAlert(): Promise<void> {
    const { apiClient, store } = this.core;
    const alerts = await fetchOwnOpenAlerts(apiClient);
    const alert = alerts.find(({ id }) => !this.resolvedIds.has(id));
    if (alert && !selectOpenSos(store.getState())) {
      const { id, receivedAt: sentAt, shiftId, siteId, startedAt } = alert;
      store.dispatch(setOpenSos({ id, isRaisedHere: false, sentAt, shiftId, siteId, startedAt }));
    }
  }
}
