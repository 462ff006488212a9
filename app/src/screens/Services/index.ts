export { ServicesTab } from './ServicesTab';
export { useNeedsMeCount } from './Today';
