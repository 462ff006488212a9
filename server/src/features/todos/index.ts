import type { Feature } from '../../platform/feature';
import { routes } from './routes';
import { migrations } from './tables';
import { followAssigneeZone } from './writing';

export const todos: Feature = { migrations, routes, listeners: [followAssigneeZone] };
