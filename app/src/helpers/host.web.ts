export const servedFrom = location.origin;

export const basePath = '/app';

export const isPhoneBrowser = /Android|iPhone|iPad/.test(navigator.userAgent);
