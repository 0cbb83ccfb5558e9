/* eslint-disable no-bitwise -- pixels are packed eight to a byte */
import jsQR from 'jsqr';

export function isBlack({ data, bytesPerRow }, x, y) {
  return (data[y * bytesPerRow + (x >> 3)] & (0x80 >> (x & 7))) !== 0;
}

/** Reads the bitmap with jsQR, enlarged as a camera would see it. */
export function decodeQr(bitmap, scale = 2) {
  const width = bitmap.width * scale;
  const height = bitmap.height * scale;
  const pixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const isInk = isBlack(
        bitmap,
        Math.floor(x / scale),
        Math.floor(y / scale),
      );
      pixels[y * width + x] = isInk ? 0xff000000 : 0xffffffff;
    }
  }
  const rgba = new Uint8ClampedArray(pixels.buffer);
  return jsQR(rgba, width, height, { inversionAttempts: 'dontInvert' })?.data;
}
