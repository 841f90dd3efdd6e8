import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../server', import.meta.url));
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

// find_spec locates a package without the cost of importing it.
const FIND_PACKAGES = `
from importlib.util import find_spec
assert all(map(find_spec, ["alembic", "fastapi", "psycopg", "uvicorn"]))`;

/** Prints the install command and exits with `exitCode` if the server's packages are missing. */
export function requireServerPackages(exitCode = 1) {
  if (spawnSync(PYTHON_PATH, ['-c', FIND_PACKAGES]).status !== 0) {
    console.error(`The sync server's packages are missing. Run: ${INSTALL_COMMAND}`);
    process.exit(exitCode);
  }
}
