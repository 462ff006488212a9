import { v4 } from 'uuid';

// A browser withholds this from a page that came over plain http, as on an office network.
crypto.randomUUID ??= () =>
  v4({ random: crypto.getRandomValues(new Uint8Array(16)) }) as ReturnType<Crypto['randomUUID']>;
