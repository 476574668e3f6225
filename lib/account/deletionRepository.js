import { invoke } from '../backend/requests';

export const previewDeletion = () => invoke('account/delete-preview');

export const deleteAccount = () => invoke('account/delete');
