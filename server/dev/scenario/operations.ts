import { readFileSync } from 'node:fs';

export interface Operation {
  id: string;
  method: string;
  /** A path with parameters in braces, such as `/flights/{flightId}`. */
  pathTemplate: string;
  /** Each parameter's property path in `OperationInput`, such as `query.from`. */
  parameterPaths: string[];
}

export interface OperationInput {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** The content of an uploaded file. */
  file?: string;
}

interface OpenApiDocument {
  paths: Record<
    string,
    Record<string, { operationId: string; parameters: { in: string; name: string }[] }>
  >;
}

// `npm run openapi:write` generates the file, so its shape needs no validation.
const document = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
) as OpenApiDocument;

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(
  ([pathTemplate, methods]) =>
    Object.entries(methods).map(([method, { operationId, parameters }]) => ({
      id: operationId,
      method: method.toUpperCase(),
      pathTemplate,
      parameterPaths: parameters.map((parameter) => `${parameter.in}.${parameter.name}`),
    })),
);

export function getOperation(operationId: string): Operation {
  const operation = OPERATIONS.find(({ id }) => id === operationId);
  if (!operation) throw new Error(`openapi.json has no operation ${operationId}`);
  return operation;
}

function createFormData(file: string): FormData {
  const formData = new FormData();
  formData.append('file', new Blob([file]), 'upload');
  return formData;
}

export async function callOperation(
  baseUrl: string,
  operationId: string,
  token: string | undefined,
  { path = {}, query = {}, body, file }: OperationInput,
): Promise<{ status: number; text: string }> {
  const { method, pathTemplate } = getOperation(operationId);
  const url = new URL(
    pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
      encodeURIComponent(String(path[name])),
    ),
    baseUrl,
  );
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));

  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: file === undefined ? JSON.stringify(body) : createFormData(file),
  });
  return { status: response.status, text: await response.text() };
}
