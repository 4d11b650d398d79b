import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import type { Language } from '../../model/settings';
import type { Task } from '../task';

const CHUNK_BYTE_COUNT = 64 * 1024;

/** The code page in which Windows saves text, by display language. */
export const WINDOWS_ENCODINGS: Record<Language, string> = {
  en: 'windows-1252',
  de: 'windows-1252',
  fr: 'windows-1252',
  es: 'windows-1252',
  pt: 'windows-1252',
  it: 'windows-1252',
  sl: 'windows-1250',
  ru: 'windows-1251',
  uk: 'windows-1251',
  ja: 'shift_jis',
};

/** Recognises a byte order mark, or UTF-16 that starts with an ASCII character. */
function detectUnicodeEncoding(bytes: Uint8Array): string | null {
  if (bytes[0] === 0) {
    return 'utf-16be';
  }
  return getBOMEncoding(bytes) ?? (bytes[1] === 0 ? 'utf-16le' : null);
}

/** Decodes enough of `bytes` to recognise the format. */
export function decodeHead(bytes: Uint8Array, encoding = 'utf-8'): string {
  const decoder = new TextDecoder(detectUnicodeEncoding(bytes) ?? encoding);
  return decoder.decode(bytes.subarray(0, CHUNK_BYTE_COUNT));
}

/** Returns the encoding that an XML declaration names, if it is a known one. */
export function findDeclaredEncoding(head: string): string | null {
  const label = /^\s*<\?xml[^>]*encoding\s*=\s*["']([\w-]+)/.exec(head)?.[1];
  const encoding = label ? normalizeEncoding(label) : null;
  // A declaration that is readable as ASCII is not in UTF-16, whatever it says.
  return encoding === 'replacement' || encoding?.startsWith('utf-16') ? null : encoding;
}

/** Returns the text in chunks. Calls `getLegacyEncoding` only where `bytes` are not Unicode. */
export async function decodeText(
  bytes: Uint8Array,
  getLegacyEncoding: () => string,
  task: Task,
): Promise<string[]> {
  async function decodeChunks(encoding: string, fatal: boolean): Promise<string[]> {
    const decoder = new TextDecoder(encoding, { fatal });
    const chunks: string[] = [];
    for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
      const end = start + CHUNK_BYTE_COUNT;
      const chunk = bytes.subarray(start, end);
      chunks.push(decoder.decode(chunk, { stream: end < bytes.length }));
      await task.reportProgress(start / bytes.length);
    }
    return chunks;
  }

  const unicodeEncoding = detectUnicodeEncoding(bytes);
  if (unicodeEncoding) {
    return decodeChunks(unicodeEncoding, false);
  }
  try {
    return await decodeChunks('utf-8', true);
  } catch (error) {
    if (!(error instanceof TypeError)) {
      throw error;
    }
    return decodeChunks(getLegacyEncoding(), false);
  }
}
