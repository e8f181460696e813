/** `npm run dev`: the API, Metro and the browser preview. Ctrl-C stops all three. */
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import concurrently from 'concurrently';

const { API_PORT = '8000', METRO_PORT = '8081', PREVIEW_PORT = '5173' } = process.env;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (!existsSync('server/.venv')) {
  exitWithMessage("The server's packages are missing: run `poetry -C server install`.");
}

const preparation = spawnSync('.venv/bin/python', ['-m', 'dev', 'prepare'], {
  cwd: 'server',
  encoding: 'utf8',
});
if (preparation.status !== 0) {
  exitWithMessage(preparation.stderr.trim());
}

const { accounts, password } = JSON.parse(readFileSync('dev/accounts.json', 'utf8'));
console.log(`
Preview  http://127.0.0.1:${PREVIEW_PORT}
API      http://127.0.0.1:${API_PORT}
Metro    http://127.0.0.1:${METRO_PORT}

Demo logins, all with the password ${password}
${accounts.map(({ email, role, sites }) => `  ${email.padEnd(20)} ${role.padEnd(10)} ${sites.join(', ') || 'no sites'}`).join('\n')}
`);

const { result } = concurrently(
  [
    { command: `.venv/bin/python -m dev serve ${API_PORT}`, cwd: 'server', name: 'api' },
    { command: `react-native start --port ${METRO_PORT} --no-interactive`, name: 'metro' },
    {
      command: `vite --config dev/preview/vite.config.mjs --port ${PREVIEW_PORT} --strictPort --clearScreen false`,
      env: { API_PORT },
      name: 'preview',
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
result.catch(() => process.exit(1));
