import { deviceLocale } from '../../i18n/format';

const UNITS = ['B', 'KB', 'MB', 'GB'];
const oneDecimal = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 1 });

export function formatSize(bytes: number) {
  const power = Math.floor(Math.log2(Math.max(bytes, 1)) / 10);
  return `${oneDecimal.format(bytes / 1024 ** power)} ${UNITS[power]}`;
}
