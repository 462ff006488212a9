import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { mailbox } from '@groupware/core/addresses';
import { choice, email, listOf, text, textThat } from '@groupware/core/validation';
import { mixed, object, ValidationError } from 'yup';
import { StartupError } from './errors';

const numberUpTo = (max: number) =>
  textThat(
    (value) => /^\d+$/.test(value) && Number(value) <= max,
    `Use a number from 0 to ${max}.`,
  );

const url = (...protocols: string[]) =>
  textThat(
    (value) => URL.canParse(value) && protocols.includes(new URL(value).protocol.slice(0, -1)),
    `Use an address that starts with ${protocols.map((name) => `${name}://`).join(' or ')}.`,
    2000,
  );

const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(host);

function isProxyAddress(entry: string) {
  const [address = '', bits = '1'] = entry.trim().split('/');
  const version = isIP(address);
  if (version === 0) return ['loopback', 'linklocal', 'uniquelocal'].includes(entry.trim());
  return /^[1-9]\d*$/.test(bits) && Number(bits) <= (version === 4 ? 32 : 128);
}

function parseIceServers(json: string) {
  try {
    const server = object({
      urls: mixed<string | string[]>().required(),
      username: text(500),
      credential: text(500),
    });
    return listOf(server, 20).required().validateSync(JSON.parse(json));
  } catch {
    return null;
  }
}

const hasNoLogin = (address = '') => !URL.canParse(address) || new URL(address).username === '';

function parseHeader(line = ''): [string, string] | undefined {
  const [, name, value] = /^([\w-]+): *([ -~]+)$/.exec(line) ?? [];
  return name && value ? [name, value] : undefined;
}

const environmentSchema = object({
  HOST: text(255).default('127.0.0.1'),
  PORT: numberUpTo(65_535).default('4000'),
  DATA_DIR: text(4000).default('./data'),
  DATABASE_URL: url('postgres', 'postgresql'),
  PUBLIC_URL: url('http', 'https'),
  WORKSPACE_SIGNUP: choice(['first', 'open']).default('first'),
  RATE_LIMIT: numberUpTo(10_000_000).default('1200'),
  TRUST_PROXY: textThat(
    (list) => list.split(',').every(isProxyAddress),
    'Use addresses or ranges with commas between, such as 127.0.0.1,10.0.0.0/8.',
    4000,
  ),
  SMTP_URL: url('smtp', 'smtps'),
  MAIL_FROM: mailbox('Use an address, such as Groupware <no-reply@example.com>.'),
  SMS_URL: url('http', 'https').test({
    message: 'Put the user name and password in SMS_HEADER, or in the query.',
    test: hasNoLogin,
  }),
  SMS_FORMAT: choice(['json', 'form', 'query']).default('json'),
  SMS_TO_FIELD: text(100).default('to'),
  SMS_TEXT_FIELD: text(100).default('text'),
  SMS_HEADER: textThat(
    (line) => parseHeader(line) !== undefined,
    'Use one header, such as Authorization: Bearer abc.',
    4000,
  ),
  SMS_SUCCESS: text(500),
  SMS_DAILY_PER_NUMBER: numberUpTo(1_000_000).default('30'),
  SMS_DAILY_PER_WORKSPACE: numberUpTo(1_000_000).default('2000'),
  USER_MAIL_FROM: email(),
  ICE_SERVERS: textThat(
    (json) => parseIceServers(json) !== null,
    'Use a JSON list, such as [{"urls":"stun:stun.example.com"}].',
    10_000,
  ).default('[]'),
  LOG_LEVEL: choice(['silent', 'error', 'warn', 'info']).default('warn'),
});

export type Environment = Record<string, string | undefined>;
export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: Environment) {
  const values = validate(environment);
  return {
    host: values.HOST,
    port: Number(values.PORT),
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, ''),
    workspaceSignup: values.WORKSPACE_SIGNUP,
    /** Whether people beyond this machine can reach it, as far as the settings tell. */
    isExposed: !isLoopback(values.HOST) || Boolean(values.PUBLIC_URL ?? values.TRUST_PROXY),
    rateLimit: Number(values.RATE_LIMIT),
    trustProxy: values.TRUST_PROXY,
    smtp: smtpSettings(values),
    sms: smsSettings(values),
    userMailFrom: values.USER_MAIL_FROM,
    iceServers: parseIceServers(values.ICE_SERVERS) ?? [],
    logLevel: values.LOG_LEVEL,
  };
}

type Values = ReturnType<typeof validate>;

function smtpSettings({ SMTP_URL, MAIL_FROM, PUBLIC_URL = 'http://localhost' }: Values) {
  if (!SMTP_URL) return undefined;
  const from = MAIL_FROM ?? `Groupware <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return { url: withLoginProtected(SMTP_URL), from };
}

/** Otherwise anyone on the way could hide the offer of STARTTLS, and read the password. */
function withLoginProtected(smtpUrl: string) {
  const address = new URL(smtpUrl);
  const { username, hostname, searchParams } = address;
  if (!username || isLoopback(hostname) || searchParams.has('requireTLS')) return smtpUrl;
  searchParams.set('requireTLS', 'true');
  return address.href;
}

function smsSettings(values: Values) {
  if (!values.SMS_URL) return undefined;
  return {
    url: values.SMS_URL,
    format: values.SMS_FORMAT,
    toField: values.SMS_TO_FIELD,
    textField: values.SMS_TEXT_FIELD,
    header: parseHeader(values.SMS_HEADER),
    success: values.SMS_SUCCESS,
    dailyPerNumber: Number(values.SMS_DAILY_PER_NUMBER),
    dailyPerWorkspace: Number(values.SMS_DAILY_PER_WORKSPACE),
  };
}

function validate(environment: Environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  try {
    return environmentSchema.validateSync(Object.fromEntries(given), { stripUnknown: true });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new StartupError(`The setting ${error.path} is not valid. ${error.message}`);
  }
}
