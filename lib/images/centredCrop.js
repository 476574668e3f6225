/** The largest centred rectangle of a given shape (width over height) within a picture. */
export function centredCrop({ width, height }, aspect) {
  const size = {
    width: Math.max(1, Math.min(width, Math.round(height * aspect))),
    height: Math.max(1, Math.min(height, Math.round(width / aspect))),
  };
  return { ...size, originX: Math.floor((width - size.width) / 2), originY: Math.floor((height - size.height) / 2) };
}
