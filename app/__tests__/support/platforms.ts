import { Platform } from 'react-native';

/** Declares tests that run only under that platform's preset. */
const on = (os) => (declare) => Platform.OS === os && describe(`on ${os}`, declare);

export const onAndroid = on('android');
export const onIos = on('ios');
