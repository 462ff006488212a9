import { newTeam } from '../../server/test/hr/team';

/** Wednesday 10 March 2027, on the server and on every phone. */
const NOW = '2027-03-10T09:00:00Z';

export async function workplace({ server, phone }, details) {
  server.clock.set(NOW);
  async function open(member, path, options) {
    const page = await phone(member, '/more', options);
    await page.clock.setSystemTime(server.clock.now());
    await page.goto(`${server.url}/app${path}`);
    return page;
  }
  return { ...(await newTeam(server, details)), open };
}
