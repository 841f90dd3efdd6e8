// Fails if `npm run generate:migrations` changes anything, that is, if the migrations were stale.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

const MIGRATIONS_DIRECTORY = 'src/shared/database/migrations';

function readMigrationFiles() {
  return readdirSync(MIGRATIONS_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'utf8'));
}

const previousFiles = readMigrationFiles();
execSync('npm run generate:migrations', { stdio: ['ignore', 'ignore', 'inherit'] });
if (!isDeepStrictEqual(readMigrationFiles(), previousFiles)) {
  console.error(
    `${MIGRATIONS_DIRECTORY} was stale and has been regenerated. Review and commit it.`,
  );
  process.exitCode = 1;
}
