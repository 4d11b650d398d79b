import { customAlphabet } from 'nanoid/non-secure';

/** Returns an identifier that is safe in a storage key and in a file name. */
export const createId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
