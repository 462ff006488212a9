import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from '.';

class Slot {
  constructor(readonly name: string) {}
}

/**
 * Builds a query's SQL once. Use it only where a profile shows the gain (docs/performance.md).
 * `build` gets stand-ins for the values: it may pass them to Kysely, but never compute with them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
) {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  const slots = new Proxy({} as Values, { get: (_, name: string) => new Slot(name) });

  return async (db: Db, values: Values): Promise<Row[]> => {
    const executor = db.getExecutor();
    let query = byDialect.get(executor.adapter);
    if (!query) byDialect.set(executor.adapter, (query = build(db, slots).compile()));
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
