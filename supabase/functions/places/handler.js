import { serve } from '../_shared/serve.js';
import { eventRoutes } from './events.js';
import { townRoutes } from './towns.js';
import { venueRoutes } from './venues.js';

serve('places', { ...eventRoutes, ...townRoutes, ...venueRoutes });
