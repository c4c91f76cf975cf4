// Writes the OpenAPI document and the app's API types. With --check, fails if
// either committed file is stale.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import openapiTS, { COMMENT_HEADER, astToString } from 'openapi-typescript';
import { ROOT_DIRECTORY } from './paths.mjs';
import { runServerCommand } from './venv.mjs';

const { values } = parseArgs({ options: { check: { type: 'boolean' } } });

const openapiText = runServerCommand('print-openapi');
const generatedFiles = {
  'server/openapi.json': openapiText,
  'src/services/api/schema.d.ts':
    COMMENT_HEADER + astToString(await openapiTS(JSON.parse(openapiText))),
};

for (const [relativePath, text] of Object.entries(generatedFiles)) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!values.check) {
    await writeFile(filePath, text);
  } else if ((await readFile(filePath, 'utf8')) !== text) {
    console.error(`${relativePath} is stale. Run npm run generate:api.`);
    process.exitCode = 1;
  }
}
