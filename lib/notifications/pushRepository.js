import { rpc } from '../backend/requests';

export const registerPushToken = (token) => rpc('register_push_token', { token });

export const forgetPushToken = (token) => rpc('forget_push_token', { token });
