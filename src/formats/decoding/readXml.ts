import { SaxesParser } from 'saxes';
import { checkLimit, FileError } from '../fileError';
import { MAX_NESTING_DEPTH } from '../limits';
import type { Task } from '../task';

export type XmlAttributes = Partial<Record<string, string>>;

/** Element names come without their namespace prefix. */
export interface XmlHandler {
  openElement(name: string, attributes: XmlAttributes, parentName: string | undefined): void;
  appendText(text: string): void;
  closeElement(name: string): void;
}

/** Faults that are common in real files and do not change the document's structure. */
const TOLERATED_ERROR_PATTERN =
  /^(undefined entity|malformed character entity|disallowed character\.|duplicate attribute|text data outside|malformed comment|the string "]]>")|XML declaration must/;

/** Returns the unprefixed name of the first element in `head`. */
export function findRootElementName(head: string): string | undefined {
  return /<(?:[\w.-]+:)?([\w.-]+)[\s/>]/.exec(head.replace(/<!--[^]*?(-->|$)/g, ''))?.[1];
}

/** Streams the document to `handler` without building a tree. */
export async function readXml(chunks: string[], handler: XmlHandler, task: Task): Promise<void> {
  const parser = new SaxesParser({ position: false, xmlns: false } as const);
  const openNames: string[] = [];

  parser.on('opentag', ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(':') + 1);
    const parentName = openNames[openNames.length - 1];
    checkLimit('nestingTooDeep', openNames.push(localName), MAX_NESTING_DEPTH);
    handler.openElement(localName, attributes, parentName);
  });
  parser.on('closetag', () => handler.closeElement(openNames.pop() ?? ''));
  parser.on('text', handler.appendText);
  parser.on('cdata', handler.appendText);
  parser.on('error', ({ message }) => {
    if (!TOLERATED_ERROR_PATTERN.test(message)) {
      const hasRootEndTag = /<\/([\w.-]+:)?(kml|gpx)\s*>/.test(chunks.slice(-3).join(''));
      throw new FileError(
        hasRootEndTag ? 'damagedFile' : 'truncatedFile',
        `Invalid XML on line ${parser.line}: ${message}`,
      );
    }
  });

  await task.forEach(chunks, (chunk) => parser.write(chunk));
  parser.close();
}
