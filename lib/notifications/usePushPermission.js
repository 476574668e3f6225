import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../cache/queryClient';
import { readPermission, requestPermission } from './pushService';

const queryKey = ['pushPermission'];

/** Always stale, so that it is read again on coming back from the phone's settings. */
export const usePushPermission = () => useQuery({ queryKey, queryFn: readPermission, staleTime: 0 }).data;

/** Shows the system's prompt. `usePush` registers the phone once it is accepted. */
export const askPushPermission = async () => queryClient.setQueryData(queryKey, await requestPermission());
