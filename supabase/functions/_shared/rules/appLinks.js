/** Closes the provider's page on a phone. It leads to no screen: Checkout is still there. */
export const BACK_FROM_PAYMENT = 'lampion://back-from-payment';
