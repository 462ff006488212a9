import type { Feature } from '../../platform/feature';
import { routes } from './routes';
import { migrations } from './tables';

export const todoTransfer: Feature = { migrations, routes };
