export const readBytes = async (uri) => (await fetch(uri)).arrayBuffer();

export const deleteCopy = ({ uri }) => URL.revokeObjectURL(uri);
