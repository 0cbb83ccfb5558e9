import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export async function readLabelFontFile() {
  const file = readFileSync(
    join(__dirname, '../../assets/labels/NotoSansSC-Medium.ttf'),
  );
  return new Uint8Array(file).buffer;
}
