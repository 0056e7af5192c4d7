import { readFileSync } from 'node:fs';

export const readGeoidGrid = () => new Int16Array(new Uint8Array(readFileSync('src/assets/egm96.bin')).buffer);
