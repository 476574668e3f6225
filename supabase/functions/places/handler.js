import { serve } from '../_shared/serve.js';
import { eventRoutes } from './events.js';
import { townRoutes } from './towns.js';

serve('places', { ...eventRoutes, ...townRoutes });
