import type { Checkpoint } from '@/data/checkpoints';
import type { Site } from '@/data/sites';

import axios from 'axios';

import demoLogins from '../accounts.json';

export interface DemoCode {
  checkpoint: Checkpoint;
  siteName: string;
}

export interface DemoMail {
  subject: string;
  text: string;
  to: string;
}

/** Every checkpoint code that a demo admin can read. */
export async function fetchDemoCodes(): Promise<DemoCode[]> {
  const codes: DemoCode[] = [];
  for (const { email } of demoLogins.accounts.filter(({ role }) => role === 'admin')) {
    const { data: tokens } = await axios.post('/api/auth/login', {
      email,
      password: demoLogins.password,
    });
    const client = axios.create({
      baseURL: '/api',
      headers: { Authorization: `Bearer ${tokens.accessToken}` },
    });
    for (const site of (await client.get<Site[]>('/sites')).data) {
      const { data: checkpoints } = await client.get<Checkpoint[]>(`/sites/${site.id}/checkpoints`);
      codes.push(...checkpoints.map((checkpoint) => ({ checkpoint, siteName: site.name })));
    }
  }
  return codes;
}

export async function fetchDemoMail(): Promise<DemoMail[]> {
  return (await axios.get('/api/dev/mailbox')).data;
}
