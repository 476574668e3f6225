import { rpc } from '../backend/requests';

export const fetchAccount = () => rpc('my_account');

export const completeProfile = ({ name, birthDate, town, language }) =>
  rpc('complete_profile', { display_name: name, birth_date: birthDate, town_code: town.code, language });

export const updateProfile = (changes) => rpc('update_profile', { changes });
