// Usage: node scripts/server-api.mjs [--check]
// Writes the server's OpenAPI file and the app's types, or with --check fails if either is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

import { PYTHON_PATH, requireServerPackages, SERVER_DIRECTORY } from './server-python.mjs';

requireServerPackages();

const openapiJson = execFileSync(PYTHON_PATH, ['-m', 'dev.openapi'], {
  cwd: SERVER_DIRECTORY,
  encoding: 'utf8',
});
const sourceByPath = {
  'server/openapi.json': openapiJson,
  'src/shared/api/schema.d.ts': COMMENT_HEADER + astToString(await openapiTS(openapiJson)),
};

for (const [filepath, source] of Object.entries(sourceByPath)) {
  const content = await format(source, { ...(await resolveConfig(filepath)), filepath });
  if (!process.argv.includes('--check')) {
    writeFileSync(filepath, content);
  } else if (readFileSync(filepath, 'utf8') !== content) {
    console.error(`${filepath} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
