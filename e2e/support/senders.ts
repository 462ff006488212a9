import { startSenders } from '../../demo/kit/senders';
import { test } from '.';

/** A mailed link, as the path that `phone` takes. */
export const pathOf = (link) => link.split('/app')[1];

/** Its server has real senders, whose inboxes are `server.mail` and `server.sms`. */
export const testWithSenders = test.extend({
  async senders({ browserName: _ }, use) {
    const senders = await startSenders();
    await use(senders);
    await senders.stop();
  },
  serverEnv: ({ senders }, use) => use(senders.env),
  server: ({ server, senders: { mail, sms } }, use) => use(Object.assign(server, { mail, sms })),
});
