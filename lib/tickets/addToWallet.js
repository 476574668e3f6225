import { Linking } from 'react-native';
import { issueWalletPass } from './ticketsRepository';

/** The provider's address is one that the system hands to Apple Wallet or Google Wallet. */
export const addToWallet = async (ticketId) => Linking.openURL((await issueWalletPass(ticketId)).url);
