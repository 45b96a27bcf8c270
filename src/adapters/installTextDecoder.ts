import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
// Expo must install its globals first, or it would overwrite this one.
import 'expo';

// Expo's TextDecoder reads only UTF-8, and CSV files also come in UTF-16 and Windows-1252.
Object.assign(globalThis, { TextDecoder });
