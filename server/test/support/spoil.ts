import fc from 'fast-check';
import { BAD_BODIES, badHeader, badValues, HEADER_NAMES, ID } from './badValues';

/** How fields that a step leaves out would look, by their names. */
const TYPICAL = [
  [/Ids$|^mentions$/, (id) => [id]],
  [/Id$/, (id) => id],
  [/^(due(From|To)?|date|start|end)$/, () => '2027-03-01'],
  [/Time$|^quiet/, () => '09:00'],
  [/^timeZone$/, () => 'Europe/Berlin'],
  [/^(country|currency)$/, () => 'DE'],
  [/^month$/, () => '2027-03'],
  [/^limit$/, () => '50'],
];

const typicalOf = (name, { type }, id) =>
  TYPICAL.find(([look]) => look.test(name))?.[1](id) ?? (type === 'boolean' ? true : undefined);

const isRecord = (value) => typeof value === 'object' && value !== null && !Buffer.isBuffer(value);

/** Every place in a step that takes a value: those that it fills, and those that it could. */
function* placesIn(value, schema, path, id) {
  if (!isRecord(value)) return;
  for (const key of new Set([...Object.keys(value), ...Object.keys(schema.properties ?? {})])) {
    const inner = schema.properties?.[key] ?? schema.items ?? {};
    yield { path: [...path, key], valid: value[key] ?? typicalOf(key, inner, id), schema: inner };
    yield* placesIn(value[key], inner, [...path, key], id);
  }
}

const valueAt = (step, path) => path.reduce((value, key) => value?.[key], step);

function withValue(target, [key, ...rest], value) {
  const copy = Array.isArray(target) ? [...target] : { ...target };
  return Object.assign(copy, {
    [key]: rest.length > 0 ? withValue(copy[key], rest, value) : value,
  });
}

/** A URL holds only text, or in a query several texts under one name. */
const asText = (value) => (isRecord(value) ? JSON.stringify(value) : value);
const forUrl = (value) => (Array.isArray(value) ? value.map(asText) : asText(value));

/**
 * Copies of a valid step with one thing wrong, `tries` for each of its places. `operation` is its
 * OpenAPI entry, and `twin` the same step as another workspace took it.
 */
export function spoil(step, { operation = {}, twin, ids, cursors, seed, tries }) {
  const inQuery = operation.parameters?.filter((parameter) => parameter.in === 'query') ?? [];
  const schemas = {
    params: {},
    query: { properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])) },
    body: operation.requestBody?.content['application/json']?.schema ?? {},
  };
  const changes = [];
  const add = (path, values, numRuns = tries) =>
    changes.push(
      ...fc
        .sample(values, { seed: seed + changes.length, numRuns, unbiased: true })
        .map((value) => ({ path, value })),
    );

  for (const [part, schema] of Object.entries(schemas)) {
    for (const place of placesIn(step[part] ?? {}, schema, [part], ids[0])) {
      const { path, valid } = place;
      let values = badValues(valid, place.schema, ids);
      if (path[1] === 'cursor') values = fc.oneof(values, fc.constantFrom(...cursors));
      add(path, part === 'body' ? values : values.map(forUrl));
      if (ID.test(valueAt(twin, path))) changes.push({ path, value: valueAt(twin, path) });
    }
  }
  if (step.event || /^P/.test(step.route)) add(['body'], BAD_BODIES, 2);
  if (!Buffer.isBuffer(step.body))
    changes.push({ path: [step.body ? 'body' : 'query', 'extra'], value: '1' });
  if (step.route) {
    const names = step.headers
      ? HEADER_NAMES
      : fc.sample(fc.constantFrom(...HEADER_NAMES), { seed, numRuns: 1 });
    for (const name of names) add(['headers', name], badHeader(name), step.headers ? tries : 1);
  }
  return changes.map(({ path, value }) => ({
    ...withValue(step, path, value),
    name: `${step.name} with ${path.join('.')} = ${JSON.stringify(value)?.slice(0, 120)}`,
    answer: undefined,
  }));
}
