import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import type { Agent, IncomingMessage, OutgoingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { Page } from '@groupware/core/api';
import { RecordingSocket } from './RecordingSocket';

export const tokenOf = (link: string) => new URL(link).searchParams.get('token');

/** Calls the API over real HTTP. `get`, `post` and the like throw on an error; `send` does not. */
export class Client {
  readonly server: {
    url: string;
    agent?: Agent;
    onReply?: (method: string, path: string, reply: { status: number; body: unknown }) => void;
  };
  token?: string;

  constructor(server: Client['server'], token?: string) {
    this.server = server;
    this.token = token;
  }

  /** A Buffer is sent as it is, anything else as JSON. */
  async send(method: string, path: string, body?: unknown, headers: OutgoingHttpHeaders = {}) {
    const raw = Buffer.isBuffer(body);
    const request = httpRequest(this.server.url + path, {
      method,
      // By default a new connection each time, since tests restart the server.
      agent: this.server.agent ?? false,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && {
          'content-type': raw ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
    });
    request.end(raw ? body : JSON.stringify(body));
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    const bytes = await buffer(response);
    const isJson =
      bytes.length > 0 && response.headers['content-type']?.startsWith('application/json');
    const answer: unknown = isJson ? JSON.parse(bytes.toString()) : undefined;
    const reply = {
      status: response.statusCode ?? 0,
      headers: response.headers,
      body: answer,
      bytes,
    };
    this.server.onReply?.(method, path, reply);
    return reply;
  }

  async succeed<Answer>(...call: Parameters<Client['send']>) {
    const [method, path] = call;
    const { status, body } = await this.send(...call);
    if (status >= 300) throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body as Answer;
  }

  get = <Answer>(path: string) => this.succeed<Answer>('GET', path);
  post = <Answer = { id: string }>(path: string, body?: unknown, headers?: OutgoingHttpHeaders) =>
    this.succeed<Answer>('POST', path, body, headers);
  patch = <Answer>(path: string, body?: unknown) => this.succeed<Answer>('PATCH', path, body);
  put = <Answer>(path: string, body?: unknown) => this.succeed<Answer>('PUT', path, body);
  delete = <Answer>(path: string) => this.succeed<Answer>('DELETE', path);

  /** Every item of a paged list. */
  async list<Item>(path: string) {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Item> = await this.get(
        cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  async connect(token = this.token) {
    const address = `${this.server.url.replace('http', 'ws')}/ws?token=${token}`;
    const socket = new RecordingSocket(address);
    await once(socket, 'open');
    return socket;
  }
}
