import { serve } from '../_shared/serve.js';
import { townRoutes } from './towns.js';

serve('places', { ...townRoutes });
