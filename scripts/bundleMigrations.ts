// Bundles the SQL that drizzle-kit generated as JSON, which the app can import without `node:fs`.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/shared/database/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
const scripts = migrations.map((migration) => migration.sql.join(''));
writeFileSync(`${MIGRATIONS_DIRECTORY}/bundle.json`, `${JSON.stringify(scripts, null, 2)}\n`);
