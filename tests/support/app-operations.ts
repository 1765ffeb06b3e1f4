import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

interface Operation {
  operationId: string;
  tags: [string];
  requestBody?: { content: Record<string, { schema: { $ref: string } }> };
  responses: Record<string, unknown>;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, { enum?: string[]; properties?: object }> };
}

export const OPENAPI_DOCUMENT: OpenApiDocument = parse(readFileSync('server/api/openapi.yaml', 'utf8'));

function listInputFields({ requestBody }: Operation) {
  return Object.values(requestBody?.content ?? {}).flatMap(({ schema }) => {
    const schemaName = schema.$ref.replace('#/components/schemas/', '');
    return Object.keys(OPENAPI_DOCUMENT.components.schemas[schemaName]!.properties!);
  });
}

function getApiFunction({ operationId, tags: [tag] }: Operation) {
  const fileName = tag.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return jest.requireActual(`../../src/services/api/${fileName}`)[operationId];
}

/** The operations of openapi.yaml that the app calls, each with its function in src/services/api. */
export const APP_OPERATIONS = Object.entries(OPENAPI_DOCUMENT.paths).flatMap(
  ([path, { parameters, ...operations }]) =>
    Object.entries(operations)
      .filter(([, { tags }]) => !tags.includes('health') && !tags.includes('pages'))
      .map(([method, operation]) => ({
        path,
        method,
        operationId: operation.operationId,
        inputFields: listInputFields(operation),
        successStatus: Number(Object.keys(operation.responses)[0]),
        sendOperation: getApiFunction(operation),
      })),
);
