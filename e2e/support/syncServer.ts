import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { test as baseTest } from '@playwright/test';

import { PYTHON_PATH, SERVER_DIRECTORY } from './serverPython';

interface SyncServer {
  url: string;
  /** Resolves with the next sign-in code that the server has sent, or sends, to `email`. */
  readCode(email: string): Promise<string>;
}

/** Playwright's `test`, with the real development server on an empty database for each test. */
export const test = baseTest.extend<{ syncServer: SyncServer }>({
  async syncServer({}, provide) {
    const server = spawn(PYTHON_PATH, [path.join(__dirname, 'run_sync_server.py')], {
      env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(server, 'exit');
    const lines = createInterface({ input: server.stdout })[Symbol.asyncIterator]();

    async function readValueAfter(prefix: string): Promise<string> {
      for (let line = await lines.next(); !line.done; line = await lines.next()) {
        if (line.value.startsWith(prefix)) return line.value.slice(prefix.length);
      }
      throw new Error(`The sync server exited before it printed "${prefix}"`);
    }

    await provide({
      url: await readValueAfter('Listening on '),
      readCode: (email) => readValueAfter(`Sign-in code for ${email}: `),
    });
    server.kill('SIGINT');
    await exited;
  },
});
