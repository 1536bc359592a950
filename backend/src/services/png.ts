// The signature, then the length and type of the IHDR chunk, whose data starts with the width and the height.
const PNG_HEADER = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const IHDR_END_OFFSET = 33;
const IEND_CHUNK = Buffer.from('0000000049454e44ae426082', 'hex');

/** Returns null unless `image` starts and ends as a PNG does. Pixel data is not decoded. */
export function readPngSize(image: Buffer): { widthPx: number; heightPx: number } | null {
  const isPng =
    image.length > IHDR_END_OFFSET + IEND_CHUNK.length &&
    PNG_HEADER.equals(image.subarray(0, PNG_HEADER.length)) &&
    IEND_CHUNK.equals(image.subarray(-IEND_CHUNK.length));
  if (!isPng) return null;
  return { widthPx: image.readUInt32BE(PNG_HEADER.length), heightPx: image.readUInt32BE(PNG_HEADER.length + 4) };
}
