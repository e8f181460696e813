import type { AccountCore, AccountService } from './AccountCore';

import { v4 as generateUuid } from 'uuid';

const STORAGE_KEY = 'pushToken';

/** Registers this installation's push token once per launch, when the push connection opens. */
export class PushTokenService implements AccountService {
  private isRegistered = false;

  constructor(private readonly core: AccountCore) {}

  start(): (() => void)[] {
    return [this.core.push.onConnect(() => void this.registerToken())];
  }

  private async registerToken(): Promise<void> {
    if (this.isRegistered) {
      return;
    }
    const { push, storage } = this.core;
    const token = (await storage.readValue<string>(STORAGE_KEY)) ?? generateUuid();
    await storage.writeValue(STORAGE_KEY, token);
    this.isRegistered = await push.register(token).then(
      () => true,
      () => false,
    );
  }
}
