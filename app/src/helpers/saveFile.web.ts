import { MINUTE } from '@groupware/core/time';

export function shareDownload(name: string, _mimeType: string, url: string) {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  return Promise.resolve();
}

export function shareBytes(name: string, type: string, content: string | Uint8Array<ArrayBuffer>) {
  const url = URL.createObjectURL(new Blob([content], { type }));
  setTimeout(() => URL.revokeObjectURL(url), MINUTE);
  return shareDownload(name, type, url);
}
