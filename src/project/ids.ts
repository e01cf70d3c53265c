import { customAlphabet } from 'nanoid/non-secure';

// Lower case only, since ids name files on case-insensitive disks.
export const newId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 14);

const hex = customAlphabet('0123456789abcdef');

export function newUuid(): string {
  return `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(12)}`;
}
