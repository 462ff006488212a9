import { Ajv2020 } from 'ajv/dist/2020';
import { groupware } from '../../src/groupware';
import { openApiDocument } from '../../src/platform/http/openApi';
import { withServerRoutes } from '../../src/platform/http/serverRoutes';
import { REPLY_SCHEMAS_FILE } from './TestServer';

const routes = withServerRoutes(groupware.features.flatMap(({ routes = [] }) => routes));

const served = await openApiDocument(routes, 'test', REPLY_SCHEMAS_FILE);

function merged(parts) {
  const schemas = parts.map(
    (part) => served.components.schemas[part.$ref?.split('/').pop()] ?? part,
  );
  return {
    type: 'object',
    properties: Object.assign({}, ...schemas.map(({ properties }) => properties)),
    required: [...new Set(schemas.flatMap(({ required = [] }) => required))],
  };
}

/** Stricter than what is served, since a field that no type declares may be a leak. */
function closed(_, value) {
  const schema = value?.allOf ? merged(value.allOf) : value;
  const hasFields = schema?.type === 'object' && schema.properties;
  return hasFields ? { additionalProperties: false, ...schema } : schema;
}

const { paths, components } = JSON.parse(JSON.stringify(served, closed));

const ajv = new Ajv2020({ strict: false, inlineRefs: false, validateSchema: false });
ajv.addSchema({ components, paths }, 'api');

// As in the router, a fixed segment wins over a parameter.
const templates = Object.keys(paths)
  .sort()
  .map((path) => ({ path, pattern: new RegExp(`^${path.replace(/{\w+}/g, '[^/]*')}(\\?|$)`) }));

/** Throws unless a real reply is one that `/openapi.json` describes for its route. */
export function checkReply(verb, address, { status, body }) {
  const method = verb.toLowerCase();
  const route = templates.find(({ path, pattern }) => paths[path][method] && pattern.test(address));
  if (!route || body === undefined) return;
  const { responses } = paths[route.path][method];
  if (status < 300 && responses['2XX']) return;
  const pointer = [route.path, method, 'responses', status < 400 ? status : 'default']
    .concat('content', 'application/json', 'schema')
    .map((part) => encodeURIComponent(String(part).replaceAll('/', '~1')));
  const matches = ajv.getSchema(`api#/paths/${pointer.join('/')}`);
  if (matches?.(body)) return;
  const fault = matches ? JSON.stringify(matches.errors) : 'no such status is declared';
  throw new Error(`The ${status} of ${verb} ${route.path} breaks the contract: ${fault}`);
}
