import { DefaultQueryExecutor } from 'kysely';
import { vi } from 'vitest';

/** The SQL that a server in this process runs during a task. */
export async function statementsOf(task) {
  const spy = vi.spyOn(DefaultQueryExecutor.prototype, 'executeQuery');
  try {
    await task();
    return spy.mock.calls.map(([query]) => query.sql);
  } finally {
    spy.mockRestore();
  }
}
