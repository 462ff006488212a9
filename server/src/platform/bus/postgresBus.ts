import { sql } from 'kysely';
import pg from 'pg';
import type { Bus, BusMessage, BusSubscriber } from '.';
import { postgresOptions } from '../database/postgres';

const CHANNEL = 'groupware';
const RECONNECT_MS = 1000;
/** NOTIFY carries under 8,000 bytes, and a large room's member ids need more. */
const PART = /.{1,7900}/g;

export function postgresBus(url: string): Bus {
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(subscriber: BusSubscriber) {
    const connection = (client = new pg.Client(postgresOptions(url)));
    // One transaction's notifications arrive together and in order, counting down to 0.
    let encoded = '';
    connection.on('notification', ({ payload = '' }) => {
      const [partsLeft, part = ''] = payload.split(' ');
      encoded += part;
      if (partsLeft !== '0') return;
      const messages = JSON.parse(Buffer.from(encoded, 'base64').toString()) as BusMessage[];
      encoded = '';
      subscriber.receive(messages);
    });
    connection.on('error', () => void connection.end());
    connection.once('end', () => {
      if (!closed) retry = setTimeout(() => void resume(subscriber), RECONNECT_MS);
    });
    await connection.connect();
    await connection.query(`listen ${CHANNEL}`);
  }

  const resume = (subscriber: BusSubscriber) =>
    listen(subscriber).then(
      () => subscriber.missed(),
      () => client?.end(),
    );

  return {
    subscribe: listen,
    async publish({ db }, messages) {
      const parts = Buffer.from(JSON.stringify(messages)).toString('base64').match(PART) ?? [];
      const numbered = parts.map((part, index) => `${parts.length - index - 1} ${part}`);
      await sql`select pg_notify(${CHANNEL}, part) from unnest(${numbered}::text[]) part`.execute(
        db,
      );
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
