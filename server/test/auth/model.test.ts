import { MINUTE, SECOND } from '@groupware/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PASSWORD, tokenOf } from '../support';
import { serverWithSenders } from './servers';
import { adminWith, enrolledAdmin, guess, lastCode, onChallenge } from './steps';

const server = await serverWithSenders({ SMS_DAILY_PER_NUMBER: '1000' });
const now = () => server.clock.now();
const outcomeOf = ({ status, body }) => (status === 200 ? 'ok' : body.code);

/** The rules, in as few words as they take. Each step gives the outcome that they call for. */
class Model {
  wrong = 0;
  lockedUntil = 0;
  sends = [now()];
  challenge = undefined;

  get obstacle() {
    if (!this.challenge) return 'challenge_expired';
    if (now() < this.lockedUntil) return 'locked';
    const { openedAt, sends } = this.challenge;
    const endsAt = Math.max(openedAt + 10 * MINUTE, ...sends.map((at) => at + 5 * MINUTE));
    return now() >= endsAt ? 'challenge_expired' : undefined;
  }

  signIn() {
    if (now() < this.lockedUntil) return 'locked';
    this.challenge = { openedAt: now(), sends: [] };
    this.send();
    return 'ok';
  }

  send() {
    if (this.obstacle) return this.obstacle;
    const { sends } = this.challenge;
    const inLastHour = this.sends.filter((at) => at > now() - 60 * MINUTE).length;
    if (inLastHour >= 10 || sends.length >= 3 || now() - sends.at(-1) < 30 * SECOND)
      return 'too_fast';
    for (const list of [sends, this.sends]) list.push(now());
    return 'ok';
  }

  right() {
    if (this.obstacle) return this.obstacle;
    if (now() - this.challenge.sends.at(-1) >= 5 * MINUTE) return 'code_expired';
    Object.assign(this, { wrong: 0, challenge: undefined });
    return 'ok';
  }

  guess() {
    if (this.obstacle) return this.obstacle;
    if (++this.wrong < 5) return 'wrong_code';
    Object.assign(this, { wrong: 0, lockedUntil: now() + 15 * MINUTE });
    return 'locked';
  }
}

const weighted = (weight, ...values) => ({ weight, arbitrary: fc.constantFrom(...values) });
const steps = fc.oneof(
  weighted(20, 'guess'),
  weighted(10, 'signIn'),
  weighted(6, 'send'),
  weighted(5, 'right'),
  weighted(8, 1, 29, 30, 299, 300, 599, 600, 899, 900),
  weighted(1, 'reset'),
  weighted(1, 'restart'),
);

test('in any order: no token without a valid code, and no sixth guess in a lock period', async () => {
  const seen = new Set();
  async function run(script) {
    const admin = await adminWith(server, 'sms');
    const model = new Model();
    let verify = onChallenge(server, { challengeId: 'none', preferred: 'sms' });
    const calls = {
      async signIn() {
        const answer = await admin.signIn();
        if (answer.status === 200) verify = onChallenge(server, answer.body);
        return answer;
      },
      send: () => verify.send('sms'),
      right: () => verify(lastCode(admin, 'sms')),
      guess: () => guess(verify),
    };

    for (const step of script) {
      if (typeof step === 'number') server.clock.advance(step * SECOND);
      else if (step === 'restart') await server.restart();
      else if (step === 'reset') await resetPassword(admin, model);
      else if (step !== 'right' || model.challenge?.sends.length !== 0) {
        const answer = await calls[step]();
        const outcome = model[step]();
        expect(outcomeOf(answer)).toBe(outcome);
        expect('token' in answer.body).toBe(step === 'right' && outcome === 'ok');
        seen.add(`${step} ${outcome}`);
      }
    }
  }
  const scripts = fc.array(steps, { minLength: 40, maxLength: 40 });
  await fc.assert(fc.asyncProperty(scripts, run), { seed: 3, numRuns: 15, endOnFailure: true });
  for (const reached of ['right ok', 'right locked', 'guess locked', 'send too_fast']) {
    expect(seen).toContain(reached);
  }
}, 120_000);

async function resetPassword({ credentials: { password, ...account } }, model) {
  await server.runJobs();
  await server.guest.post('/auth/password/forgot', account);
  await server.runJobs();
  const token = tokenOf(server.mail.lastLink(account.email));
  await server.guest.post('/auth/password/reset', { token, password });
  model.challenge = undefined;
}

const defences = fc.oneof(
  weighted(12, 'guess'),
  weighted(3, 'ownerSlips'),
  weighted(3, 'ownerConfirms'),
  weighted(1, 'ownerSignsIn', 'ownerUnlocks'),
  weighted(3, 60, 300, 899, 900),
);

test('whatever a signed-in owner does, a guesser gets no sixth try in 15 minutes', async () => {
  const seen = new Set();
  async function run(script) {
    const owner = await enrolledAdmin(server);
    let [tries, slips, lockedUntil] = [0, 0, 0];
    const isLocked = () => now() < lockedUntil;
    const confirming = async () =>
      onChallenge(server, await owner.post('/auth/reauthenticate', { password: PASSWORD }));
    const nextCode = () => (server.clock.advance(30 * SECOND), owner.code());
    const reopen = () => ([tries, lockedUntil] = [0, 0]);

    const actions = {
      async guess() {
        const { status, body } = await owner.signIn();
        expect(status).toBe(isLocked() ? 423 : 200);
        if (isLocked()) return;
        expect(body.attemptsLeft).toBe(5 - tries);
        expect((await guess(onChallenge(server, body))).status).toBe(++tries < 5 ? 401 : 423);
        if (tries === 5) [tries, lockedUntil] = [0, now() + 15 * MINUTE];
      },
      async ownerSlips() {
        if (slips === 4) return;
        expect((await guess(await confirming())).body.attemptsLeft).toBe(5 - ++slips);
      },
      async ownerConfirms() {
        const code = nextCode();
        owner.token = (await (await confirming())(code)).body.token;
        expect(owner.token).toBeDefined();
        slips = 0;
      },
      async ownerSignsIn() {
        nextCode();
        if (isLocked()) return;
        await owner.renew();
        slips = 0;
        reopen();
      },
      async ownerUnlocks() {
        await actions.ownerConfirms();
        await owner.post(`/security/people/${owner.id}/unlock`);
        reopen();
      },
    };
    for (const step of script) {
      seen.add(`${step} ${isLocked() ? 'locked' : 'open'}`);
      if (typeof step === 'number') server.clock.advance(step * SECOND);
      else await actions[step]();
    }
  }
  const scripts = fc.array(defences, { minLength: 30, maxLength: 30 });
  await fc.assert(fc.asyncProperty(scripts, run), { seed: 5, numRuns: 6, endOnFailure: true });
  for (const reached of ['guess locked', 'ownerConfirms locked', 'ownerSlips locked']) {
    expect(seen).toContain(reached);
  }
}, 120_000);
