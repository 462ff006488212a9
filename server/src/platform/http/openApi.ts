import { readFile } from 'node:fs/promises';
import type { SchemaDescription, SchemaFieldDescription } from 'yup';
import type { Route } from './route';

type JsonSchema = Record<string, unknown>;

const BOUNDS: Record<string, Record<string, string>> = {
  string: { min: 'minLength', max: 'maxLength' },
  number: { min: 'minimum', max: 'maximum' },
  array: { min: 'minItems', max: 'maxItems' },
};

/** What `scripts/replySchemas.ts` writes. */
interface ReplySchemas {
  replies: Record<string, JsonSchema>;
  schemas: Record<string, JsonSchema>;
}

/** Describes requests from the schemas that validate them, and replies from their types. */
export async function openApiDocument(routes: Route[], version: string, replySchemasFile?: string) {
  const json = replySchemasFile ? await readFile(replySchemasFile, 'utf8') : '{}';
  const { replies, schemas } = JSON.parse(json) as Partial<ReplySchemas>;
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[route.method.toLowerCase()] = {
      ...request(route),
      responses: responses(route, replies?.[route.endpoint]),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Groupware', version },
    components: { schemas, securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    security: [{ session: [] }],
    paths,
  };
}

function request({ path, summary, public: isPublic, roles, query, body, maxBytes }: Route) {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => {
    return { name, in: 'path', required: true, schema: { type: 'string' } };
  });
  const inQuery = fieldsOf(query?.describe()).map(([name, field]) => {
    return { name, in: 'query', required: !field.optional, schema: jsonSchema(field) };
  });
  const content = body
    ? { 'application/json': { schema: jsonSchema(body.describe()) } }
    : maxBytes && { 'application/octet-stream': {} };
  return {
    summary,
    security: isPublic ? [] : undefined,
    'x-roles': roles,
    parameters: [...inPath, ...inQuery],
    requestBody: content ? { required: true, content } : undefined,
  };
}

function responses({ creates, reply }: Route, schema?: JsonSchema) {
  const json = (shape?: JsonSchema) => ({ 'application/json': { schema: shape } });
  const success = {
    json: { [creates ? 201 : 200]: { description: 'Done', content: json(schema) } },
    file: { '2XX': { description: 'The file, or the range asked for', content: { '*/*': {} } } },
    tus: { '2XX': { description: 'The headers of tus 1.0' } },
  };
  const error = json({ $ref: '#/components/schemas/ErrorBody' });
  return { ...success[reply.format], default: { description: 'A refusal', content: error } };
}

const fieldsOf = (description?: SchemaFieldDescription) =>
  Object.entries(description && 'fields' in description ? description.fields : {}) as [
    string,
    SchemaDescription,
  ][];

// The published converters drop `exact` and nullable enums.
function jsonSchema(description: SchemaDescription): JsonSchema {
  const { type, nullable, oneOf, tests } = description;
  const name = tests.some((test) => test.name === 'integer') ? 'integer' : type;
  const schema: JsonSchema = type === 'mixed' ? {} : { type: nullable ? [name, 'null'] : name };
  if (oneOf.length > 0) schema.enum = nullable ? [...oneOf, null] : oneOf;
  for (const test of tests) {
    const keyword = BOUNDS[type]?.[test.name ?? ''];
    if (keyword) schema[keyword] = test.params?.[test.name ?? ''];
    if (test.name === 'exact') schema.additionalProperties = false;
  }
  if ('innerType' in description) {
    schema.items = jsonSchema(description.innerType as SchemaDescription);
  }
  if (type === 'object') {
    const fields = fieldsOf(description);
    schema.properties = Object.fromEntries(fields.map(([key, field]) => [key, jsonSchema(field)]));
    schema.required = fields.filter(([, field]) => !field.optional).map(([key]) => key);
  }
  return schema;
}
