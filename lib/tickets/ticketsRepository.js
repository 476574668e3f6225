import { Platform } from 'react-native';
import { invoke, rpc } from '../backend/requests';

export const fetchOrders = () => rpc('my_tickets');

export const createOrder = async (terms) => (await invoke('orders/create', terms)).order;

/** Resolves to `{ clientSecret, pageUrl }`. */
export const createPayment = (orderId) =>
  invoke('orders/pay', { orderId, returnTo: Platform.OS === 'web' ? 'web' : 'app' });

export const settleOrder = async (orderId) => (await invoke('orders/settle', { orderId })).order;

export const abandonOrder = async (orderId) => (await invoke('orders/abandon', { orderId })).order;

export const returnTicket = (ticketId) => invoke('orders/return-ticket', { ticketId });

export const issueWalletPass = (ticketId) => invoke('wallet/pass', { ticketId });
