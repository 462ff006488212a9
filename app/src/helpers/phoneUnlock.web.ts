import type * as native from './phoneUnlock';

export const hasPhoneUnlock = false;

export const askPhoneUnlock: typeof native.askPhoneUnlock = () => Promise.resolve('not_set_up');

export const hideFromAppSwitcher: typeof native.hideFromAppSwitcher = () => () => undefined;
