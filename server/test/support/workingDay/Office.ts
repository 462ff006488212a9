import { once } from 'node:events';
import { addDays, toInstant } from '@groupware/core/time';
import { redPhoto } from '../../../../demo/kit/documents';
import { upload } from '../files';

/** A company with someone in every role, and the long-lived records that its day revolves around. */
export class Office {
  #serials = new Map();

  static async open(server, senders) {
    const company = await server.company({ country: 'DE', currency: 'EUR' });
    const { admin } = company;
    const [hr, manager, worker, colleague] = await Promise.all([
      company.hire('Hana Sato', { role: 'hr' }),
      company.hire('Lena Fischer', { role: 'manager' }),
      company.hire('Omar Haddad'),
      company.hire('Tom Okafor'),
    ]);
    const department = await hr.post('/departments', { name: 'Sales' });
    for (const { id } of [worker, colleague]) {
      await hr.patch(`/people/${id}`, { managerId: manager.id, departmentId: department.id });
      await hr.patch(`/pay-profiles/${id}`, { baseMonthly: 400_000 });
    }
    const [general] = await worker.list('/communities');
    const memberIds = [manager.id, colleague.id];
    return Object.assign(new Office(), {
      ...{ server, senders, company, guest: server.guest, admin, hr, manager, worker, colleague },
      department,
      general,
      post: await manager.post('/posts', { communityId: general.id, body: 'Welcome, all' }),
      room: await worker.post('/rooms', { name: 'Sales', memberIds }),
      todo: await manager.post('/todos', { title: 'Run the fair', assigneeId: worker.id }),
      photoId: await upload(worker, 'stand.jpg', await redPhoto(64, 48).toBuffer()),
    });
  }

  /** The next number of a kind, for whatever must differ from day to day. */
  serial = (kind) => this.#serials.set(kind, (this.#serials.get(kind) ?? 0) + 1).get(kind);

  /** The day that is this many from today. */
  day = (offset = 0) => addDays(toInstant(this.server.clock.now()).slice(0, 10), offset);

  newAddress = () => `new${this.serial('address')}@${this.company.workspace.code}.test`;

  /** Someone whose account a story may use up. */
  newcomer = (invite) => this.company.hire('Noor Rahman', { email: this.newAddress(), ...invite });

  /** The link in the next mail to a new address. */
  mailedLink = async (address) => {
    const { mail } = this.senders;
    // A server in another process finds the job by itself.
    if (this.server.running) await this.server.runJobs();
    while (mail.to(address).length === 0) {
      await once(mail, 'message', { signal: AbortSignal.timeout(20_000) });
    }
    return mail.lastLink(address);
  };
}
