import UPNG from 'upng-js';

const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;
const MAX_CHANNEL_VALUE = 255;
const LOSSLESS_COLOR_COUNT = 0;

function decodePng(bytes) {
  const image = UPNG.decode(new Uint8Array(bytes).buffer);
  return {
    width: image.width,
    height: image.height,
    pixels: new Uint8Array(UPNG.toRGBA8(image)[0]),
  };
}

export function hasTransparentPixels(pngBytes) {
  return decodePng(pngBytes).pixels.some(
    (value, index) => index % BYTES_PER_PIXEL === ALPHA_OFFSET && value < MAX_CHANNEL_VALUE,
  );
}

/** Returns an opaque PNG of the image drawn over white. */
export function flattenOntoWhite(pngBytes) {
  const { width, height, pixels } = decodePng(pngBytes);
  for (let index = 0; index < pixels.length; index += BYTES_PER_PIXEL) {
    const transparency = 1 - pixels[index + ALPHA_OFFSET] / MAX_CHANNEL_VALUE;
    for (let offset = 0; offset < ALPHA_OFFSET; offset += 1) {
      pixels[index + offset] += (MAX_CHANNEL_VALUE - pixels[index + offset]) * transparency;
    }
    pixels[index + ALPHA_OFFSET] = MAX_CHANNEL_VALUE;
  }
  return new Uint8Array(UPNG.encode([pixels.buffer], width, height, LOSSLESS_COLOR_COUNT));
}
