import type { ReactElement } from 'react';
import type { AccountManager } from '@/services/account/AccountManager';
import type { FakePhone } from '../fakes/FakePhone';
import type { DemoCode, DemoMail } from './demoApi';

import { useState } from 'react';

import { logIn } from '@/data/auth';

import demoLogins from '../accounts.json';
import { fetchDemoCodes, fetchDemoMail } from './demoApi';

const LIBRARY_SAMPLES = ['photo', 'video', 'longVideo', 'oversizedVideo'] as const;
const PERMISSION_NAMES = [
  'location',
  'backgroundLocation',
  'notifications',
  'camera',
  'microphone',
] as const;

interface ToggleProps {
  isOn?: boolean;
  label: string;
  onChange: (isOn: boolean) => void;
}

function Toggle({ isOn = true, label, onChange }: ToggleProps): ReactElement {
  return (
    <label>
      <input
        defaultChecked={isOn}
        onChange={(event) => onChange(event.target.checked)}
        type="checkbox"
      />{' '}
      {label}
    </label>
  );
}

interface Props {
  manager: AccountManager;
  phone: FakePhone;
}

export function ControlPanel({ manager, phone }: Props): ReactElement {
  const [codes, setCodes] = useState<DemoCode[]>([]);
  const [mail, setMail] = useState<DemoMail[]>();

  async function signIn(email: string): Promise<void> {
    await manager.signIn(
      await logIn(manager.publicClient, { email, password: demoLogins.password }),
    );
  }

  function showCode({ checkpoint: { lat, lng, qrPayload } }: DemoCode): void {
    if (lat !== null && lng !== null) {
      phone.location.setPosition({ lat, lng });
    }
    phone.qrScanner.showCode(qrPayload ?? '');
  }

  return (
    <>
      <h2>Demo accounts</h2>
      {demoLogins.accounts.map(({ email, name, role }) => (
        <button key={email} onClick={() => signIn(email)}>
          {name}, {role}
        </button>
      ))}
      <h2>Phone</h2>
      <Toggle
        isOn={phone.device.isOnline}
        label="Network"
        onChange={(isOn) => phone.device.setOnline(isOn)}
      />
      <Toggle label="Location switch" onChange={(isOn) => (phone.location.isEnabled = isOn)} />
      <Toggle label="GPS signal" onChange={(isOn) => (phone.location.hasSignal = isOn)} />
      <button onClick={() => phone.location.moveNorth(60)}>Walk 60 m north</button>
      <button onClick={() => (phone.device.batteryLevel = 0.1)}>Drain battery</button>
      <h2>The library picker returns</h2>
      {LIBRARY_SAMPLES.map((sample) => (
        <button key={sample} onClick={() => (phone.mediaCapture.librarySample = sample)}>
          {sample}
        </button>
      ))}
      <h2>Notifications</h2>
      <button onClick={() => phone.notifications.pressLatestNotification()}>
        Press the latest
      </button>
      <h2>Permissions</h2>
      {PERMISSION_NAMES.map((name) => (
        <Toggle
          key={name}
          label={name}
          onChange={(isOn) => {
            phone.permissions.deniedNames[isOn ? 'delete' : 'add'](name);
            void manager.account?.queryClient.invalidateQueries();
          }}
        />
      ))}
      <h2>Show a code to the camera</h2>
      <button onClick={() => fetchDemoCodes().then(setCodes)}>Load codes</button>
      {codes.map((code) => (
        <button key={code.checkpoint.id} onClick={() => showCode(code)}>
          {code.siteName}: {code.checkpoint.name}
        </button>
      ))}
      <h2>Mailbox</h2>
      <button onClick={() => fetchDemoMail().then(setMail)}>Read mail</button>
      {mail?.length === 0 && <p>No mail yet.</p>}
      {mail?.map(({ subject, text, to }, index) => (
        <details key={index}>
          <summary>
            {to}: {subject}
          </summary>
          <pre>{text}</pre>
        </details>
      ))}
    </>
  );
}
