import type { SignedIn } from '@groupware/core/auth';
import type { NewInvites, NewWorkspace, SentInvites } from '@groupware/core/onboarding';
import { Client, tokenOf } from './kit/Client';

export const PASSWORD = 'plum orchard seventeen';

/** Someone in a sample company, signed in. */
export class Account extends Client {
  readonly id: string;
  readonly user: SignedIn['user'];
  readonly workspace: SignedIn['workspace'];

  constructor(server: Client['server'], { token, user, workspace }: SignedIn) {
    super(server, token);
    this.id = user.id;
    this.user = user;
    this.workspace = workspace;
  }
}

const addressOf = (name: string) => `${name.replace(/ .*/, '').toLowerCase()}@example.test`;

/** Creates a workspace, and gives its admin. */
export async function foundCompany(url: string, details: Omit<NewWorkspace, 'email' | 'password'>) {
  const founding = { ...details, email: addressOf(details.name), password: PASSWORD };
  return new Account({ url }, await new Client({ url }).post<SignedIn>('/workspaces', founding));
}

export async function hire(admin: Account, name: string, invite: Omit<NewInvites, 'emails'> = {}) {
  const emails = [addressOf(name)];
  const { items } = await admin.post<SentInvites>('/invites', { ...invite, emails });
  const acceptance = { token: tokenOf(items[0]?.link ?? ''), name, password: PASSWORD };
  const guest = new Client(admin.server);
  return new Account(admin.server, await guest.post<SignedIn>('/invites/accept', acceptance));
}
