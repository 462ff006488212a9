export interface Handler<Context> {
  name: string;
  handle(context: Context, payload: unknown): unknown;
}

export interface Topic<Context, Payload> {
  name: string;
  on(handle: (context: Context, payload: Payload) => unknown): Handler<Context>;
}

export const topic = <Context, Payload>(name: string): Topic<Context, Payload> => ({
  name,
  on: (handle) => ({ name, handle }),
});
