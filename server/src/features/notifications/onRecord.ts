import { defineNotifications } from './notify';

export interface OnRecord {
  kind: string;
  title: string;
  body?: string;
  link: string;
}

/** What must read tomorrow exactly as it was said today, whatever changes: security's warnings. */
export const onRecord = defineNotifications<OnRecord>('record', {
  home: '/notifications',
  describe: () => (said) => said,
});
