import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { WebSocket } from 'ws';

/** Calls the API over real HTTP. `get`, `post` and the like throw on an error; `send` does not. */
export class Client {
  constructor(server, token) {
    this.server = server;
    this.token = token;
  }

  /** Gives `{status, body, headers, bytes}`. A Buffer is sent as it is, anything else as JSON. */
  async send(method, path, body, headers = {}) {
    const raw = Buffer.isBuffer(body);
    const request = httpRequest(this.server.url + path, {
      method,
      // A new connection each time, since tests restart the server.
      agent: false,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && {
          'content-type': raw ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
    });
    const [response] = await once(request.end(raw ? body : JSON.stringify(body)), 'response');
    const bytes = await buffer(response);
    const isJson =
      bytes.length > 0 && response.headers['content-type']?.startsWith('application/json');
    const answer = isJson ? JSON.parse(bytes) : undefined;
    return { status: response.statusCode, headers: response.headers, body: answer, bytes };
  }

  async succeed(method, path, ...rest) {
    const { status, body } = await this.send(method, path, ...rest);
    if (status >= 300) throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  get = (path) => this.succeed('GET', path);
  post = (path, body, headers) => this.succeed('POST', path, body, headers);
  patch = (path, body) => this.succeed('PATCH', path, body);
  put = (path, body) => this.succeed('PUT', path, body);
  delete = (path) => this.succeed('DELETE', path);

  /** Every item of a paged list. */
  async list(path) {
    const items = [];
    let cursor = null;
    do {
      const page = await this.get(
        cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  async connect(token = this.token) {
    const socket = new TestSocket(`${this.server.url.replace('http', 'ws')}/ws?token=${token}`);
    await once(socket, 'open');
    return socket;
  }
}

class TestSocket extends WebSocket {
  /** Every frame received so far. */
  frames = [];
  #taken = new Set();

  constructor(url) {
    super(url);
    /** Resolves to the close code. */
    this.closed = new Promise((resolve) => this.once('close', resolve));
    this.on('message', (bytes) => this.frames.push(JSON.parse(bytes)));
  }

  emitEvent(event, data) {
    this.send(JSON.stringify({ event, data }));
  }

  /** The data of the next frame with this name that no earlier call has taken. */
  async next(event) {
    for (;;) {
      const frame = this.frames.find((seen) => seen.event === event && !this.#taken.has(seen));
      if (frame) return this.#taken.add(frame) && frame.data;
      await once(this, 'message', { signal: AbortSignal.timeout(10_000) });
    }
  }
}
