import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { test as baseTest, expect } from '@playwright/test';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../support/serverPython';
import { startSmtpInbox, type SmtpInbox, type SmtpSecurity } from './smtpInbox';

const FIRST_API_PORT = 8120;
const FIRST_SMTP_PORT = 8160;

type Environment = Record<string, string>;

interface PythonProcess {
  child: ChildProcessWithoutNullStreams;
  exitCode: Promise<number | null>;
  getOutput(): string;
}

interface Fixtures {
  smtpSecurity: SmtpSecurity;
  /** Replaces variables of the otherwise valid production environment. */
  environmentOverrides: Environment;
  inbox: SmtpInbox;
  databaseUrl: string;
  /** Runs `python -m COMMAND` in the production environment. */
  runModule(command: string): PythonProcess;
  server: { url: string; getLog(): string };
}

function spawnModule(command: string, environment: Environment = {}): PythonProcess {
  const child = spawn(PYTHON_PATH, ['-m', ...command.split(' ')], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  return { child, exitCode: once(child, 'close').then(([code]) => code), getOutput: () => output };
}

/** Playwright's `test`, with the production entry deployed as docs/server.md describes. */
export const test = baseTest.extend<Fixtures>({
  smtpSecurity: ['starttls', { option: true }],
  environmentOverrides: [{}, { option: true }],

  async inbox({ smtpSecurity }, provide, { parallelIndex, outputDir }) {
    const inbox = await startSmtpInbox(FIRST_SMTP_PORT + parallelIndex, smtpSecurity, outputDir);
    await provide(inbox);
    await inbox.close();
  },

  async databaseUrl({}, provide) {
    const { child, exitCode, getOutput } = spawnModule('dev.temporary_database');
    const firstLine = await createInterface(child.stdout)[Symbol.asyncIterator]().next();
    if (firstLine.done) throw new Error(`No database was created:\n${getOutput()}`);
    await provide(firstLine.value);
    child.stdin.end();
    await exitCode;
  },

  async runModule({ inbox, databaseUrl, environmentOverrides }, provide) {
    const environment = {
      DATABASE_URL: databaseUrl,
      SECRET_KEY: randomBytes(32).toString('hex'),
      ...inbox.environment,
      ...environmentOverrides,
    };
    await provide((command) => spawnModule(command, environment));
  },

  async server({ runModule }, provide, { parallelIndex }) {
    const migration = runModule('alembic upgrade head');
    expect(await migration.exitCode, migration.getOutput()).toBe(0);

    const port = FIRST_API_PORT + parallelIndex;
    const { child, exitCode, getOutput } = runModule(`uvicorn app.main:app --port ${port}`);
    try {
      await expect.poll(getOutput, { timeout: 60_000 }).toContain('Uvicorn running');
      await provide({ url: `http://127.0.0.1:${port}`, getLog: getOutput });
    } finally {
      child.kill();
      await exitCode;
    }
  },
});
