export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

// eslint-disable-next-line no-control-regex -- XML 1.0 cannot represent these characters.
const FORBIDDEN_CHARACTER_PATTERN = /[\x00-\x08\x0B\x0C\x0E-\x1F\uFFFE\uFFFF]/g;

/** Escapes the content of an element. Not for attribute values. */
export function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTER_PATTERN, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

/** Returns an empty string for an empty `text`. */
export function formatTextElement(name: string, text: string): string {
  return text === '' ? '' : `<${name}>${escapeXml(text)}</${name}>`;
}
