import { invoke, rpc } from '../backend/requests';
import { uploadOnce } from '../images/privatePictures';

export const fetchMyThreads = (after) => rpc('my_support_threads', { after });

export const fetchThread = (threadId) => rpc('support_thread', { thread_id: threadId });

export const fetchSubject = ({ eventId, orderId }) => rpc('support_subject', { event_id: eventId, order_id: orderId });

export const fetchMySubjects = () => rpc('my_support_subjects');

export const markThreadRead = ({ threadId, messageId }) => invoke('support/read', { threadId, messageId });

async function post(route, { picture, ...message }) {
  const imagePath = picture && (await uploadOnce('support', picture));
  return (await invoke(route, { ...message, imagePath })).thread;
}

export const sendMessage = (message) => post('support/send', message);

export const sendReply = (message) => post('support/reply', message);
