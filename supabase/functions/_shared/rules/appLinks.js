/** The payment page's return URL on a phone. It closes the page, and navigates only if it launches the app. */
export const BACK_FROM_PAYMENT = 'lampion://back-from-payment';
