import type { AccountCore, AccountService } from '@/services/account/AccountCore';
import type { AccountState } from '@/store';

import { AppState } from 'react-native';

import { subscribeToState } from '@/store';
import { selectActiveShift } from '@/store/shift';
import { Emitter } from '@/utils/Emitter';

import { ChannelConnection } from './ChannelConnection';

function selectShiftSiteId(state: AccountState): string | undefined {
  return selectActiveShift(state)?.siteId;
}

/** Keeps a guard on their shift's channel, and anyone else on the channel that they view. */
export class TalkService implements AccountService {
  /** The loudness of each chunk sent or received, from 0 to 1. Too frequent for the store. */
  readonly levels = new Emitter<[number]>();

  private connection: ChannelConnection | null = null;
  private isStarted = false;
  private viewedSiteId: string | undefined;

  constructor(private readonly core: AccountCore) {}

  start(): (() => void)[] {
    const { refreshRequests, store } = this.core;
    // The release of the button is not reported once the app has left the screen.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        this.stopTransmission();
      }
    });
    this.isStarted = true;
    this.updateConnection();
    return [
      subscribeToState(store, selectShiftSiteId, () => this.updateConnection()),
      subscribeToState(
        store,
        (state) => state.sync.isOnline,
        (isOnline) => {
          if (!isOnline) {
            this.connection?.replaceSocket();
          }
        },
      ),
      refreshRequests.subscribe(() => this.connection?.skipBackoff()),
      () => appStateSubscription.remove(),
      () => {
        this.isStarted = false;
        this.updateConnection();
      },
    ];
  }

  /** The caller has checked the microphone permission. */
  startTransmission(): void {
    this.connection?.startTransmission();
  }

  stopTransmission(): void {
    this.connection?.stopTransmission();
  }

  /** Joins the site's channel until the returned function is called. A shift's site comes first. */
  viewChannel(siteId: string): () => void {
    this.viewedSiteId = siteId;
    this.updateConnection();
    return () => {
      this.stopTransmission();
      this.viewedSiteId = undefined;
      this.updateConnection();
    };
  }

  private updateConnection(): void {
    const shiftSiteId = selectShiftSiteId(this.core.store.getState());
    const siteId = this.isStarted ? (shiftSiteId ?? this.viewedSiteId) : undefined;
    if (siteId !== this.connection?.siteId) {
      this.connection?.close();
      this.connection = siteId ? new ChannelConnection(this.core, siteId, this.levels) : null;
      this.connection?.open();
    }
  }
}
