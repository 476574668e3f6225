import { serve } from '../_shared/serve.js';
import { checkoutRoutes } from './checkout.js';
import { refundRoutes } from './refunds.js';

serve('orders', { ...checkoutRoutes, ...refundRoutes });
