import { invoke, rpc } from '../backend/requests';

export const fetchOrders = () => rpc('my_tickets');

export const createOrder = async (terms) => (await invoke('orders/create', terms)).order;

/** Resolves to `{ clientSecret, pageUrl }`. */
export const createPayment = (orderId) => invoke('orders/pay', { orderId });

export const settleOrder = async (orderId) => (await invoke('orders/settle', { orderId })).order;

export const abandonOrder = async (orderId) => (await invoke('orders/abandon', { orderId })).order;

export const returnTicket = (ticketId) => invoke('orders/return-ticket', { ticketId });

export const issueWalletPass = (ticketId) => invoke('wallet/pass', { ticketId });

/** Whether a provider of `'payments'` or `'wallet'` passes is set. */
export const fetchIsOpen = async (service) => (await invoke(`${service}/availability`)).open;
