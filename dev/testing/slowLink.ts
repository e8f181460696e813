import type { TestRig } from './TestRig';

/** Call it before `launchApp`. The server answers at once, and each reply arrives `delayMs` later. */
export function createSlowLink({ server }: TestRig): { delayMs: number } {
  const link = { delayMs: 0 };
  const { sendRequest } = server;
  jest.spyOn(server, 'sendRequest').mockImplementation(async (config) => {
    const { delayMs } = link;
    const response = await sendRequest(config);
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    return response;
  });
  return link;
}
