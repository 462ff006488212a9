export { MoreTab } from './MoreTab';
