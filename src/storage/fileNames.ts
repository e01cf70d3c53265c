import { strToU8 } from 'fflate';

// Disks allow 255 bytes. This leaves room for a number and an extension.
const MAX_NAME_BYTES = 200;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Makes any text a file name, without its extension, that every common disk and share target accepts. */
export function safeFileName(text: string, fallback = 'Untitled'): string {
  const characters = [...text.replace(/[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|\s]+/g, ' ')];
  while (strToU8(characters.join('')).length > MAX_NAME_BYTES) characters.pop();
  const name = characters.join('').replace(/^[. ]+|[. ]+$/g, '');
  return WINDOWS_DEVICE.test(name) ? `_${name}` : name || fallback;
}
