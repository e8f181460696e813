import type { PushGateway, PushMessage } from '@/sockets/pushGateway';

import { Emitter } from '@/utils/Emitter';

export class FakePushGateway implements PushGateway {
  readonly sends: { payload: PushMessage; userIds: string[] }[] = [];
  private readonly connections = new Emitter();
  private readonly messages = new Emitter<[PushMessage]>();

  readonly onConnect = this.connections.subscribe;
  readonly onMessage = this.messages.subscribe;

  connect(): void {}

  disconnect(): void {}

  register(): Promise<void> {
    return Promise.resolve();
  }

  /** The server's side: records the send and delivers it to this phone. */
  send(userIds: string[], payload: PushMessage): void {
    this.sends.push({ payload, userIds });
    this.messages.emit(payload);
  }

  emitReconnect(): void {
    this.connections.emit();
  }
}
