import type { TextStore } from '../fakes/storage';

import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { AccountManager } from '@/services/account/AccountManager';
import { createNetworkTransport } from '@/sockets/networkTransport';
import { createEventSocketPushGateway } from '@/sockets/pushGateway';

import { FakePhone } from '../fakes/FakePhone';
import { browserMediaSource } from './browserMediaSource';
import { ControlPanel } from './ControlPanel';

declare global {
  interface Window {
    /** For the end-to-end tests. */
    accountManager: AccountManager;
    phone: FakePhone;
  }
}

// sessionStorage survives a reload and is separate for each tab, so two tabs are two phones.
const tabStore: TextStore = {
  delete: (key) => sessionStorage.removeItem(key),
  get: (key) => sessionStorage.getItem(key) ?? undefined,
  keys: () => Object.keys(sessionStorage),
  set: (key, value) => sessionStorage.setItem(key, value),
};

function savePdf(content: Uint8Array, fileName: string): void {
  const url = URL.createObjectURL(new Blob([new Uint8Array(content)], { type: 'application/pdf' }));
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
  URL.revokeObjectURL(url);
}

const phone = new FakePhone(tabStore);
phone.mediaCapture.source = browserMediaSource;
phone.sharing.onPdfShared = savePdf;
const transport = createNetworkTransport(`${location.origin}/api`);
const manager = new AccountManager(phone.buildAdapters(transport, createEventSocketPushGateway));
Object.assign(window, { accountManager: manager, phone });
void manager.restore();

createRoot(document.querySelector('#root') as Element).render(<App manager={manager} />);

// Beside the body, which is the phone's frame.
const panel = Object.assign(document.createElement('aside'), { id: 'panel' });
document.documentElement.append(panel);
createRoot(panel).render(<ControlPanel manager={manager} phone={phone} />);
