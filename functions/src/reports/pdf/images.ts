const PNG_SIGNATURE_LENGTH = 8;
/** A chunk's length, type and checksum. */
const PNG_CHUNK_OVERHEAD = 12;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_INTERLACE_OFFSET = 28;
/** Greyscale and RGB. */
const OPAQUE_PNG_COLOR_TYPES = [0, 2];

function hasIntactChunks(png: Buffer): boolean {
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + PNG_CHUNK_OVERHEAD <= png.length) {
    offset += PNG_CHUNK_OVERHEAD + png.readUInt32BE(offset);
  }
  return offset === png.length;
}

/**
 * Accepts the images that pdfkit copies into a PDF as they are. It decodes any other PNG in full, in a
 * callback whose failure cannot be caught.
 */
export function isEmbeddableImage(contentType: string | undefined, bytes: Buffer): boolean {
  if (contentType === 'image/png') {
    const isOpaque = OPAQUE_PNG_COLOR_TYPES.includes(bytes[PNG_COLOR_TYPE_OFFSET]);
    return isOpaque && bytes[PNG_INTERLACE_OFFSET] === 0 && hasIntactChunks(bytes);
  }
  return contentType === 'image/jpeg';
}
