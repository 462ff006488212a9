import { defineNotifications } from './notify';

export const ON_RECORD = 'record';

export interface OnRecord {
  kind: string;
  title: string;
  body?: string;
  link: string;
}

/** What must read tomorrow exactly as it was said today, whatever changes: security's warnings. */
export const onRecord = defineNotifications<OnRecord>(ON_RECORD, {
  home: '/notifications',
  describe: () => (said) => said,
});
