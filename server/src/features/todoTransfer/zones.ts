import { isTimeZone } from '@groupware/core/time';
import { LRUCache } from 'lru-cache';

// Thousands of rows name the same zone, and checking one is slow.
const answers = new LRUCache<string, boolean>({ max: 100, memoMethod: (name) => isTimeZone(name) });

export const knownZone = (name: string) => name.length < 100 && answers.memo(name);
