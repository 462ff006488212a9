import { createServer } from 'node:http';
import { once } from 'node:events';
import { screen } from '@testing-library/react-native';
import { useConnection } from '../../src/api/connection';
import { connectTo } from '../../src/api/serverAddress';
import { launch, press, server, type } from '../support/app';

/** The words in which the phone's network refuses an address, or undefined to let it through. */
let mockRefusal;

jest.mock('axios', () => {
  const axios = jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs');
  const node = axios.getAdapter('http');
  function adapter(config) {
    const responseText = mockRefusal?.(config.url);
    if (!responseText) return node(config);
    throw new axios.AxiosError('Network Error', 'ERR_NETWORK', config, { responseText });
  }
  return { ...axios, create: (config) => axios.create({ ...config, adapter, proxy: false }) };
});

const host = server.url.replace('http://', '');

beforeEach(() => useConnection.setState({ serverUrl: '', online: true }));

afterEach(() => {
  mockRefusal = undefined;
  globalThis.__DEV__ = true;
});

async function expectRefusal(serverUrl, cause) {
  await expect(connectTo(serverUrl)).rejects.toThrow(cause);
  expect(useConnection.getState().serverUrl).toBe('');
}

test('a bare address of a server without encryption is explained, and then taken with http://', async () => {
  await launch(null, null, { serverUrl: '' });
  await press('Set the server address');
  await type({ 'Server address': host });
  await press('Save');
  await screen.findByText(`This server has no encryption. To use it anyway, enter ${server.url}.`);
  await type({ 'Server address': server.url });
  await press('Save');
  await screen.findByText(/^Server: /);
  expect(useConnection.getState().serverUrl).toBe(server.url);
});

test.each([
  'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  'Hostname work.example.test not verified',
  'The certificate for this server is invalid.',
])('a certificate is named as the cause when the system says: %s', async (words) => {
  mockRefusal = () => words;
  await expectRefusal(`https://${host}`, 'does not trust the certificate');
});

test('a release build says that it needs encryption', async () => {
  globalThis.__DEV__ = false;
  mockRefusal = (url) => url.startsWith('http:') && 'CLEARTEXT communication not permitted';
  await expectRefusal(server.url, 'starts with https://');
  await expectRefusal(`https://${host}`, 'starts with https://');
});

test('a name that does not resolve, another site and a stopped server are told apart', async () => {
  const site = createServer((request, response) => response.writeHead(site.status).end('<p>Hi'));
  await once(site.listen(0, '127.0.0.1'), 'listening');
  const address = `http://127.0.0.1:${site.address().port}`;
  try {
    site.status = 200;
    await expectRefusal(address, 'it is not Groupware');
    site.status = 502;
    await expectRefusal(address, 'is not running');
    mockRefusal = () => 'Unable to resolve host';
    await expectRefusal(address, 'Check the spelling');
  } finally {
    site.close().closeAllConnections();
  }
});
