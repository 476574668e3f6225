import { File } from 'expo-file-system';

export const readBytes = (uri) => new File(uri).arrayBuffer();
