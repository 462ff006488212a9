import type { Settings } from '../settings';
import { SEND_TIMEOUT_MS, withDeadline } from './deadline';

type Gateway = NonNullable<Settings['sms']>;

export type SmsSender = ReturnType<typeof smsSender>;

/** One driver for any gateway that takes a number and a text over HTTP. */
export function smsSender(gateway: Gateway) {
  return {
    send: (to: string, text: string) =>
      withDeadline(SEND_TIMEOUT_MS, async (signal) => {
        const request = gatewayRequest(gateway, {
          [gateway.toField]: to,
          [gateway.textField]: text,
        });
        // A redirect would hand the text, and the header's key, to another address.
        const response = await fetch(request, { signal, redirect: 'manual' }).catch(withCause);
        await requireSuccess(response, gateway);
      }),
  };
}

/** The body never goes into an error, since a gateway may quote the text in it. */
async function requireSuccess(response: Response, { success }: Gateway) {
  const answered = `The SMS gateway answered ${response.status}`;
  if (response.ok && success) {
    if ((await response.text()).includes(success)) return;
    throw new Error(`${answered}, but without the text of SMS_SUCCESS`);
  }
  await response.body?.cancel();
  if (!response.ok) throw new Error(answered);
}

function gatewayRequest({ url, format, header }: Gateway, fields: Record<string, string>) {
  const headers = new Headers(header && [header]);
  if (format === 'query') {
    const address = new URL(url);
    for (const [name, value] of Object.entries(fields)) address.searchParams.set(name, value);
    return new Request(address, { headers });
  }
  if (format === 'json') headers.set('content-type', 'application/json');
  const body = format === 'json' ? JSON.stringify(fields) : new URLSearchParams(fields);
  return new Request(url, { method: 'POST', headers, body });
}

/** `fetch` says only "fetch failed". */
function withCause(error: Error): never {
  throw error.cause instanceof Error ? error.cause : error;
}
