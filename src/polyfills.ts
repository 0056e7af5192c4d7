import 'intl-pluralrules';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder supports only UTF-8. Route files also use UTF-16 and Windows-1252.
globalThis.TextDecoder = TextDecoder;
