import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { invalidField, refused } from '../errors';

/** What spreadsheets and calendars write. */
const includeEncodings = [
  ...['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'],
  ...['1250', '1251', '1252', '1253', '1254', '1255', '1256', '1257'].map((page) => `cp${page}`),
  ...['cp874', 'cp932', 'cp949', 'gb18030', 'big5hkscs', 'mac-roman'],
];

export function decode(bytes: Buffer, chosen?: string) {
  const options = { includeEncodings, noMatchEncoding: 'utf-8', maxBytes: bytes.length + 1 };
  const name = chosen ?? chardet.detect(bytes, options).encoding;
  if (name === null) {
    throw refused(
      'not_text',
      'This is neither text nor a workbook that can be read. Save it as CSV, or as .xlsx with no password.',
    );
  }
  // "-sig" only says that the file starts with a byte-order mark.
  const encoding = name.toLowerCase().replace(/-sig$/, '');
  if (!iconv.encodingExists(encoding)) throw invalidField('encoding', 'This encoding is unknown.');
  return { encoding, text: iconv.decode(bytes, encoding) };
}
