import sharp from 'sharp';

const GAP = 16;

/** Returns a PNG with `images` side by side. */
export async function createImageStrip(images) {
  const layers = [];
  let left = GAP;
  let maxHeight = 0;
  for (const input of images) {
    const { width, height } = await sharp(input).metadata();
    layers.push({ input, left, top: GAP });
    left += width + GAP;
    maxHeight = Math.max(maxHeight, height);
  }
  return sharp({
    create: { width: left, height: maxHeight + 2 * GAP, channels: 3, background: '#DCD7E8' },
  })
    .composite(layers)
    .png()
    .toBuffer();
}
