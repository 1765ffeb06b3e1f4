// Writes the length and range limits of the API contract to a module that form schemas import.
import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { parse } from 'yaml';

const CONTRACT_PATH = 'server/api/openapi.yaml';
const OUTPUT_PATH = 'src/services/api/limits.ts';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];

interface Schema {
  $ref?: string;
  properties?: Record<string, Schema>;
}

const schemas: Record<string, Schema> = parse(readFileSync(CONTRACT_PATH, 'utf8')).components.schemas;

function resolveReference(schema: Schema): Schema {
  return schemas[schema.$ref?.replace('#/components/schemas/', '') ?? ''] ?? schema;
}

function pickLimits(schema: Schema): object {
  return Object.fromEntries(Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
}

/** Maps each name to its limits, or to its properties' limits, and omits the names that have none. */
function collectLimits(schemasByName: Record<string, Schema>): object {
  return Object.fromEntries(
    Object.entries(schemasByName)
      .map(([name, schema]): [string, object] => [
        name,
        schema.properties ? collectLimits(schema.properties) : pickLimits(resolveReference(schema)),
      ])
      .filter(([, limits]) => Object.keys(limits).length > 0),
  );
}

async function writeLimits(): Promise<void> {
  const source = `// Generated from ${CONTRACT_PATH} by \`npm run generate\`. Do not edit.

export const LIMITS = ${JSON.stringify(collectLimits(schemas))} as const;`;
  const options = await resolveConfig(OUTPUT_PATH);
  writeFileSync(OUTPUT_PATH, await format(source, { ...options, filepath: OUTPUT_PATH }));
}

void writeLimits();
