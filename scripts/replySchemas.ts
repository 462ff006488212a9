import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildIfStale } from './buildIfStale';

/** What OpenAPI allows as the name of a schema. `Page<Todo>` is not one. */
const PLAIN_NAME = /^\w+$/;

/** Derives each route's reply schema from its type in `core`, for `/openapi.json`. */
export default function buildReplySchemas() {
  return buildIfStale('contract', ['scripts/replySchemas.ts'], async (outDir) => {
    const { generateSchema, programFromConfig } = await import('typescript-json-schema');
    const { properties, definitions = {} } =
      generateSchema(programFromConfig('core/tsconfig.json'), 'JsonReplies', {
        required: true,
        strictNullChecks: true,
        ignoreErrors: true,
      }) ?? {};

    function forOpenApi(_: string, value: unknown): unknown {
      const { $ref, ...rest } = (value ?? {}) as { $ref?: string };
      if (!$ref) return value;
      const name = decodeURIComponent($ref.replace('#/definitions/', ''));
      if (!PLAIN_NAME.test(name)) return { ...(definitions[name] as object), ...rest };
      return { ...rest, $ref: `#/components/schemas/${name}` };
    }

    const schemas = Object.fromEntries(
      Object.entries(definitions).filter(([name]) => PLAIN_NAME.test(name)),
    );
    const json = JSON.stringify({ replies: properties, schemas }, forOpenApi);
    writeFileSync(join(outDir, 'replies.json'), json);
  });
}
