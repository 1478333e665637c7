import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ApiClient } from './api-client';
import { registerCleanup } from './cleanup';
import { waitUntil } from './wait-until';

const PORT_PATTERN = /"port":(\d+),/;

/** Runs server.ts with only the given variables, in a directory that has no .env file. */
export function spawnServer(variables: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', '../../server.ts'], {
    cwd: __dirname,
    env: { HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  const closeEvent = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  registerCleanup(async () => {
    child.kill('SIGKILL');
    await closeEvent;
  });

  return {
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    waitForOutput: (text: string) => waitUntil(() => output.includes(text)),
    async waitForApi() {
      await waitUntil(() => PORT_PATTERN.test(output) || child.exitCode !== null);
      const match = output.match(PORT_PATTERN);
      if (!match) throw new Error(`The server exited with code ${child.exitCode}: ${output}`);
      return new ApiClient(Number(match[1]));
    },
    async waitForExit() {
      const [exitCode] = await closeEvent;
      return { exitCode, output };
    },
  };
}
