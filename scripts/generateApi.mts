import { readFile, writeFile } from 'node:fs/promises';
import openapiTS, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const contractUrl = new URL('../server/api/openapi.yaml', import.meta.url);
const outputDirectoryUrl = new URL('../src/api/', import.meta.url);
const header =
  '// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.\n\n';

/** The schemas whose enums, limits and patterns the app enforces at run time. */
const constraintSchemaNames = [
  'Badge',
  'Category',
  'ClockTime',
  'HttpsUrl',
  'Latitude',
  'Longitude',
  'OffsetMinutes',
  'Prayer',
  'Province',
  'ReportType',
  'SessionIndex',
  'Submission',
  'SubmissionPayload',
];

const { schemas } = parse(await readFile(contractUrl, 'utf8')).components;
const constraints = JSON.stringify(
  Object.fromEntries(constraintSchemaNames.map(name => [name, schemas[name]])),
  (key, value) => (key === 'description' ? undefined : value),
);

await writeFile(
  new URL('schema.gen.ts', outputDirectoryUrl),
  header + astToString(await openapiTS(contractUrl)),
);
await writeFile(
  new URL('constraints.gen.ts', outputDirectoryUrl),
  `${header}export const constraints = ${constraints} as const;\n`,
);
