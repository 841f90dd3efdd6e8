// Usage: node scripts/server.mjs MODULE [ARGUMENT...]
// Runs `python -m MODULE` in server/ with the server's virtual environment.
import { spawn } from 'node:child_process';

import { PYTHON_PATH, requireServerPackages, SERVER_DIRECTORY } from './server-python.mjs';

const moduleArguments = process.argv.slice(2);

// `npm run dev` keeps the app running without the server; every other command fails.
requireServerPackages(moduleArguments[0] === 'dev' ? 0 : 1);

const child = spawn(PYTHON_PATH, ['-m', ...moduleArguments], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
// Ctrl-C reaches the child directly. A second signal would abort its cleanup, such as dropping the
// temporary database of a test run.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => child.kill());
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
