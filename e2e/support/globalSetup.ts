import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

async function waitUntilHealthy(apiProcess, apiUrl) {
  while (!(await fetch(`${apiUrl}/health`).catch(() => undefined))?.ok) {
    if (apiProcess.exitCode !== null) {
      throw new Error(`The API exited with code ${apiProcess.exitCode}`);
    }
    await delay(100);
  }
}

/** Starts the real server on a temporary database and serves a build of the preview. */
export default async function startServers() {
  const apiPort = String(await findFreePort());
  const apiProcess = spawn('.venv/bin/python', ['-m', 'dev', 'serve', apiPort, '--temporary'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  process.on('exit', () => apiProcess.kill());
  process.env.API_PORT = apiPort;
  process.env.E2E_API_URL = `http://127.0.0.1:${apiPort}`;

  // A development build, so that React's warnings reach the console. Benchmarks ask for production.
  const mode = process.env.PREVIEW_MODE ?? 'development';
  process.env.NODE_ENV = mode;
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'night-patrol-preview-'));
  const config = {
    build: { emptyOutDir: true, outDir: outputDirectory },
    configFile: 'dev/preview/vite.config.mjs',
    logLevel: 'silent',
    mode,
    preview: { port: 0 },
  };
  const vite = await import('vite');
  await Promise.all([vite.build(config), waitUntilHealthy(apiProcess, process.env.E2E_API_URL)]);
  const previewServer = await vite.preview(config);
  process.env.E2E_PREVIEW_URL = previewServer.resolvedUrls.local[0];

  return async () => {
    await previewServer.close();
    apiProcess.kill();
    await Promise.all([once(apiProcess, 'exit'), rm(outputDirectory, { recursive: true })]);
  };
}
