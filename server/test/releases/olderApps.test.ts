import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { sharedServer } from '../support';
import { FIXTURES } from './stores';

const server = await sharedServer();

/** Every field that a schema has at any depth, by its path. */
function* fieldsOf(api, schema = {}, path) {
  if (schema.$ref) yield* fieldsOf(api, api.components.schemas[schema.$ref.split('/').pop()], path);
  for (const part of schema.anyOf ?? schema.allOf ?? []) yield* fieldsOf(api, part, path);
  if (schema.items) yield* fieldsOf(api, schema.items, path);
  for (const [name, field] of Object.entries(schema.properties ?? {})) {
    yield { path: `${path}.${name}`, parent: path, required: schema.required?.includes(name) };
    yield* fieldsOf(api, field, `${path}.${name}`);
  }
}

function surfaceOf(api) {
  const json = (part) => part?.content?.['application/json']?.schema;
  const [sent, read] = [[], []];
  for (const [address, operations] of Object.entries(api.paths)) {
    for (const [method, { parameters, requestBody, responses }] of Object.entries(operations)) {
      const path = `${method} ${address}`;
      sent.push({ path }, ...fieldsOf(api, json(requestBody), path));
      for (const { name, required } of parameters)
        sent.push({ path: `${path}?${name}`, parent: path, required });
      read.push(...fieldsOf(api, json(responses[200] ?? responses[201]), `${path} reply`));
    }
  }
  return { sent, read };
}

const pathsOf = (fields) => new Set(fields.map(({ path }) => path));
const without = (fields, others) => {
  const known = pathsOf(others);
  return [...pathsOf(fields)].filter((path) => !known.has(path));
};

test.each(readdirSync(FIXTURES))('an app of %s finds all that it sends and reads', async (name) => {
  const released = JSON.parse(gunzipSync(readFileSync(join(FIXTURES, name, 'openapi.json.gz'))));
  const [then, now] = [released, await server.guest.get('/openapi.json')].map(surfaceOf);
  expect(then.read.length).toBeGreaterThan(1000);
  expect(without(then.sent, now.sent), 'no longer accepted').toEqual([]);
  expect(without(then.read, now.read), 'no longer answered').toEqual([]);

  const known = pathsOf(then.sent);
  const needed = ({ sent }) => sent.filter(({ required, parent }) => required && known.has(parent));
  expect(without(needed(now), needed(then)), 'newly required').toEqual([]);
});
