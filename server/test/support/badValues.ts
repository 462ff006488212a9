import fc from 'fast-check';

const among = (...values) => fc.constantFrom(...values);

const ODD_TEXT = fc.oneof(
  among(
    '',
    ' ',
    '\n',
    '\r\nBcc: a@b.test',
    'a\0b',
    '\ud800',
    'x\udfffy',
    '\u0301',
    '\u202eabc',
    '\u200b',
    '\ufdfa'.repeat(20),
    '👩‍👩‍👧',
    'İß',
    '٣',
  ),
  among(
    '%',
    '%zz',
    '_!\\',
    "'; --",
    '"',
    '../..',
    '.',
    '<b>',
    '@',
    '@\u{10ffff}',
    '[a](javascript:b)',
    '__proto__',
    'constructor',
    'null',
    '${a}',
  ),
  fc.string({ unit: 'binary', maxLength: 20 }),
  among(65, 101, 20_000).map((length) => 'x'.repeat(length)),
);

const NUMBERS = fc.oneof(
  among(0, -1, 0.1, 1e-320, 32_768, 2 ** 31, 2 ** 53, 1e21, 1.7e308),
  fc.double(),
);

const WRONG_TYPES = fc.oneof(
  among(
    undefined,
    null,
    true,
    7,
    '7',
    [],
    {},
    [null],
    [[]],
    ['a', 'a'],
    { length: 1 },
    { toString: 1 },
  ),
  among(
    Array(1001).fill('a'),
    JSON.parse('['.repeat(50) + ']'.repeat(50)),
    JSON.parse('{"__proto__":{}}'),
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

const DAYS = among(
  '1900-01-01',
  '1900-01-02',
  '1969-12-31',
  '2999-12-30',
  '2999-12-31',
  '2028-02-29',
  '2027-03-28',
  '2027-02-29',
  '0000-01-01',
  '9999-12-31',
  '2027-13-01',
);

const TIMES = among('00:00', '02:30', '23:50', '23:59', '24:00', '9:5');

const OFFSETS = among(':00Z', 'Z', ':00.0000000001Z', ':00+14:00', ':00-14:59', ':60Z', '');

const RULE_PARTS = fc.subarray(
  [
    ...['INTERVAL=999', 'BYDAY=5MO,-5SU', 'BYMONTHDAY=-31', 'BYMONTH=2', 'BYSETPOS=-99'],
    ...['WKST=SA', 'COUNT=9999', 'UNTIL=29991231T235959Z'],
  ],
  { maxLength: 3 },
);

/** Values that look like the valid one, and so get past the schema to the rules behind it. */
const LOOKALIKES = [
  [
    /^\d{4}-\d\d-\d\dT/,
    fc.tuple(DAYS, TIMES, OFFSETS).map(([day, time, offset]) => `${day}T${time}${offset}`),
  ],
  [/^\d{4}-\d\d-\d\d$/, DAYS],
  [/^\d{4}-\d\d$/, DAYS.map((day) => day.slice(0, 7))],
  [/^\d{4}$/, DAYS.map((day) => day.slice(0, 4))],
  [/^\d\d:\d\d$/, TIMES],
  [/^\d+$/, among('0', '-1', '1', '200', '201', '999999', '1e2', '1.5', '9'.repeat(30))],
  [
    /^FREQ=/,
    fc
      .tuple(among('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY', 'HOURLY'), RULE_PARTS)
      .map(([often, parts]) => [`FREQ=${often}`, ...parts].join(';')),
  ],
  [
    /^[A-Z]\w+\/\w+$/,
    among('Pacific/Kiritimati', 'Etc/GMT+12', 'Africa/Monrovia', 'utc', 'EST', 'PST', 'Mars/Base'),
  ],
  [/^[A-Z]{2,3}$/, among('ZZ', 'XXX', 'IL', 'IR', 'KWD')],
  [
    /^\S+@\S+$/,
    among('a@b.test', ' A@B.TEST ', 'ü@例え.test', '\ud800@b.test', `${'a'.repeat(240)}@b.test`),
  ],
];

export const ID = /^[\da-f]{8}-[\da-f-]{27}$/;

/** The edges of what a field's JSON schema allows, from both sides. */
function edgesOf({ enum: choices = [], minimum, maximum, maxLength }) {
  const numbers = [minimum, maximum]
    .filter(Number.isFinite)
    .flatMap((bound) => [bound - 1, bound, bound + 1]);
  const texts = maxLength
    ? ['x'.repeat(maxLength), 'x'.repeat(maxLength + 1), '\ufdfa'.repeat(Math.min(maxLength, 1000))]
    : [];
  return [...choices, ...numbers, ...texts];
}

/** What to send in place of `valid`. `ids` are real, but of other kinds and other workspaces. */
export function badValues(valid, schema, ids) {
  const likely = LOOKALIKES.filter(([look]) => look.test(valid)).map(([, values]) => values);
  const edges = edgesOf(schema);
  if (edges.length > 0) likely.push(among(...edges));
  if (ID.test(valid)) likely.push(among(...ids, '00000000-0000-7000-8000-000000000000'));
  else if (typeof valid === 'number') likely.push(NUMBERS);
  else if (typeof valid === 'boolean') likely.push(fc.boolean());
  else if (Array.isArray(valid))
    likely.push(among([], [...valid, ...valid], Array(200).fill(valid[0])));
  else if (likely.length < 2) likely.push(ODD_TEXT);
  return fc.oneof(
    { weight: 4, arbitrary: fc.oneof(...likely) },
    { weight: 1, arbitrary: ODD_TEXT },
    { weight: 1, arbitrary: WRONG_TYPES },
  );
}

export const BAD_BODIES = fc.oneof(
  WRONG_TYPES,
  fc.uint8Array().map((bytes) => Buffer.from(bytes)),
);

const metadata = ODD_TEXT.map(
  (text) => `filename ${Buffer.from(text.slice(0, 300)).toString('base64')}`,
);

const HEADER_VALUES = {
  authorization: among('Bearer', 'Bearer a b', 'Basic YTpi'),
  'content-type': among(
    'text/plain',
    'application/json; charset=utf-16',
    'application/offset+octet-stream',
    'multipart/form-data',
    ';',
  ),
  'idempotency-key': among('x'.repeat(5000)),
  'user-agent': among('Mozilla/5.0 ('.repeat(300)),
  'x-forwarded-for': among('::', 'a, b'),
  range: among(
    'bytes=9999999-',
    'bytes=5-1',
    'bytes=-0',
    'bytes=0-1,3-4',
    `bytes=0-${'9'.repeat(30)}`,
  ),
  'if-match': among('"a"', '*'),
  'if-unmodified-since': among('Thu, 01 Jan 1970 00:00:00 GMT'),
  'upload-length': among('-1', '0', '1.5', '1e3', '9'.repeat(30)),
  'upload-offset': among('-1', '1', '1.5', '9'.repeat(30)),
  'upload-metadata': fc.oneof(
    metadata,
    among('filename', 'a b,a b', 'filename ===', '__proto__ YQ=='),
  ),
  'upload-defer-length': among('1'),
  'upload-concat': among('partial', 'final;/files/a'),
  'tus-resumable': among('0.2.2'),
};

export const HEADER_NAMES = Object.keys(HEADER_VALUES);

/** Only what an HTTP client can put on the wire. */
export const badHeader = (name) =>
  fc.oneof(
    { weight: 2, arbitrary: HEADER_VALUES[name] },
    { weight: 1, arbitrary: among('', 'ÿ\x80', '%', '0') },
  );
