export const readBytes = async (uri) => (await fetch(uri)).arrayBuffer();
