import { Parser } from 'htmlparser2';
import { MAX_NOTE_LENGTH } from '../model/limits';
import { MAX_NESTING_DEPTH } from './limits';
import { escapeXml } from './xmlText';

const TAG_PATTERN = /<[/!]?[a-z-][^<>]*>/i;
const ENTITY_PATTERN = /&#?\w+;/;
const BLOCK_TAG_PATTERN = /^(br|p|div|li|tr|table|dt|dd|hr|h\d|pre|blockquote)$/;
const HIDDEN_TAG_PATTERN = /^(script|style|title)$/;

const CHUNK_LENGTH = 2_048;
/** A code point takes up to two UTF-16 units, so text beyond this length is never kept. */
const MAX_TEXT_LENGTH = 4 * MAX_NOTE_LENGTH;

/** Converts a description, which is plain text or HTML, to plain text. */
export function parseDescription(description: string): string {
  if (TAG_PATTERN.test(description)) {
    return extractText(description, (text) => text.replace(/\s+/g, ' '))
      .replace(/ {2,}/g, ' ')
      .replace(/ ?\n\s*/g, '\n');
  }
  return ENTITY_PATTERN.test(description) ? extractText(description, (text) => text) : description;
}

/** Other apps show a description as HTML, so a note that resembles markup is escaped. */
export function formatDescription(note: string): string {
  return note.includes('<') || ENTITY_PATTERN.test(note) ? escapeXml(note) : note;
}

function extractText(html: string, normalizeSpace: (text: string) => string): string {
  let text = '';
  let visibleLength = 0;
  let depth = 0;
  let isHidden = false;

  function appendSeparator(tagName: string): void {
    if (BLOCK_TAG_PATTERN.test(tagName)) {
      text += '\n';
    } else if (tagName === 'td' || tagName === 'th') {
      text += ' ';
    }
  }

  const parser = new Parser({
    onopentagname(tagName) {
      depth++;
      isHidden = HIDDEN_TAG_PATTERN.test(tagName);
      appendSeparator(tagName);
    },
    onclosetag(tagName) {
      depth--;
      isHidden = false;
      appendSeparator(tagName);
    },
    ontext(fragment) {
      if (!isHidden) {
        const normalizedFragment = normalizeSpace(fragment);
        text += normalizedFragment;
        visibleLength += normalizedFragment.trim().length;
      }
    },
  });
  for (let start = 0; start < html.length; start += CHUNK_LENGTH) {
    parser.write(html.slice(start, start + CHUNK_LENGTH));
    // The parser's time is quadratic in the depth.
    if (visibleLength > MAX_TEXT_LENGTH || depth > MAX_NESTING_DEPTH) {
      break;
    }
  }
  parser.end();
  return text;
}
