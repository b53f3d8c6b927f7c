/** Writes the contract, its clients and the licence list. With --check, fails when a written file was stale. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import ts from 'typescript';

import { generateLicences, LICENCES_PATH } from './licences';

const CONTRACT_PATH = 'server/openapi.json';
const SCHEMA_PATH = 'src/api/generated/schema.ts';
const ENDPOINTS_PATH = 'src/api/generated/endpoints.ts';
const MODELS_PATH = 'desktop/reachdeck_desktop/generated/models.py';
const OUTPUT_PATHS = [
  CONTRACT_PATH,
  SCHEMA_PATH,
  ENDPOINTS_PATH,
  MODELS_PATH,
  LICENCES_PATH,
];
const HEADER = 'Generated from server/openapi.json by `npm run generate`.';

function runPython(...command: string[]): string {
  return execFileSync('poetry', ['-P', 'server', 'run', ...command], {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function writeTypeScript(path: string, source: string): Promise<void> {
  const options = { ...(await resolveConfig(path)), filepath: path };
  writeFileSync(path, await format(`// ${HEADER}\n${source}`, options));
}

async function generateSchemaTypes(contract: string): Promise<void> {
  const nodes = await openapiTypeScript(contract, {
    defaultNonNullable: false,
    emptyObjectsUnknown: true,
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
    transform: schema =>
      schema.format === 'binary'
        ? ts.factory.createTypeReferenceNode('ArrayBuffer')
        : undefined,
  });
  await writeTypeScript(SCHEMA_PATH, astToString(nodes));
}

async function generateQueryEndpoints(): Promise<void> {
  const source = await generateEndpoints({
    schemaFile: CONTRACT_PATH,
    apiFile: '../base-api',
    apiImport: 'baseApi',
    exportName: 'hubApi',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    tag: true,
    encodePathParams: true,
  });
  await writeTypeScript(ENDPOINTS_PATH, source ?? '');
}

function generateDesktopModels(): void {
  runPython(
    'datamodel-codegen',
    `--input=${CONTRACT_PATH}`,
    '--input-file-type=openapi',
    `--output=${MODELS_PATH}`,
    '--output-model-type=pydantic_v2.BaseModel',
    '--base-class=reachdeck_desktop.connection.wire_model.WireModel',
    '--target-python-version=3.11',
    `--custom-file-header=# ${HEADER}`,
    '--snake-case-field',
    '--allow-population-by-field-name',
    '--use-annotated',
    '--collapse-root-models',
    '--use-type-alias',
    '--strict-nullable',
    '--enum-field-as-literal=all',
    '--formatters',
    'ruff-check',
    'ruff-format',
  );
}

function readOutputs(): string[] {
  return OUTPUT_PATHS.map(path => readFileSync(path, 'utf8'));
}

async function generateAll(): Promise<void> {
  const previous = process.argv.includes('--check') ? readOutputs() : undefined;
  OUTPUT_PATHS.forEach(path => mkdirSync(dirname(path), { recursive: true }));

  const contract = runPython('reachdeck-hub', 'openapi');
  writeFileSync(CONTRACT_PATH, contract);
  await generateSchemaTypes(contract);
  await generateQueryEndpoints();
  generateDesktopModels();
  generateLicences();

  const current = readOutputs();
  const stalePaths = OUTPUT_PATHS.filter(
    (_path, index) => previous && previous[index] !== current[index],
  );
  if (stalePaths.length > 0) {
    console.error(`Stale, and now regenerated: ${stalePaths.join(', ')}`);
    process.exitCode = 1;
  }
}

generateAll();
