import { Member, PASSWORD, tokenOf } from '../support';

export const SHEET = [
  'Name,E-mail,Department,Position,Duties,Manager,Mobile,Extension,Hire date,Leave granted,Leave used,Monthly base',
  'Tomás Reid,tomas@example.test,Kitchen / Pastry,Baker,"Bread, rolls",Zoë Adler,07700 900202,12,2024-09-16,22,0,2310.75',
  'Zoë Adler,zoe@example.test,Kitchen,Head chef,,,+44 7700 900201,11,2019-03-04,28,1.5,3900',
  'Li Wei,li@example.test,Floor,Waiter,,zoe@example.test,,,,20,,',
].join('\n');

/** Gives the body of the answer. */
export const sendSheet = async (member, content, query = '') =>
  (await member.send('POST', `/people/import?${query}`, Buffer.from(content))).body;

/** A company in the UK with an admin and HR. */
export async function restaurant(server, details) {
  const company = await server.company({ country: 'GB', currency: 'GBP', ...details });
  const { admin } = company;
  const inviteOf = async (name) =>
    (await admin.list('/invites')).find(({ email }) => email === `${name}@example.test`);

  /** Accepts an invite under the name that it suggests. */
  async function join(who) {
    const token = tokenOf((await inviteOf(who)).link);
    const { name } = await server.guest.post('/invites/preview', { token });
    const acceptance = { token, name: name ?? who, password: PASSWORD };
    return new Member(server, await server.guest.post('/invites/accept', acceptance));
  }
  return { company, admin, hr: await company.hire('Hana', { role: 'hr' }), inviteOf, join };
}

export const reasons = ({ skipped }) => skipped.map(({ row, reason }) => `${row} ${reason}`);
