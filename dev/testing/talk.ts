import type { Role } from '@/data/types';

import { BYTES_PER_MS } from '@/adapters/talkAudio';

import { EchoSocket } from '../fakes/echoSocket';
import { TestRig } from './TestRig';

/** PCM in which every byte is `byteValue`, so that a test can tell chunks apart. */
export function buildPcm(durationMs: number, byteValue = 1): Uint8Array {
  return new Uint8Array(durationMs * BYTES_PER_MS).fill(byteValue);
}

/** Not signed in yet, so that a test can change the sites or the members first. */
export function createTalkRig(role: Role = 'guard') {
  const rig = new TestRig(role);
  const socket = new EchoSocket();
  socket.members.push({ id: rig.user.id, isOnline: true, name: rig.user.name, role });
  rig.openSocket = socket.openSocket;
  return { audio: rig.phone.talkAudio, rig, socket };
}
