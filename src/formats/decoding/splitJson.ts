import { checkLimit, FileError } from '../fileError';
import { MAX_NESTING_DEPTH } from '../limits';
import type { Task } from '../task';

export type JsonObject = Partial<Record<string, unknown>>;

interface SplitJson {
  /** In the arrays that are its direct members, a placeholder replaces each object. */
  root: JsonObject;
  /** Parses the object behind a placeholder. Returns any other element unchanged. */
  loadElement(element: unknown): unknown;
}

const STRING_OR_NON_FINITE_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?|NaN|-?Infinity/g;
const BRACES_PER_PROGRESS_REPORT = 2_000;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function advancePattern(pattern: RegExp, text: string): boolean {
  try {
    return pattern.test(text);
  } catch (error) {
    // Millions of strings or escapes between two braces overflow the regular expression's stack.
    throw new FileError('damagedFile', `Cannot scan the JSON text: ${String(error)}`);
  }
}

function replaceNonFiniteNumbers(text: string): string {
  return text.replace(STRING_OR_NON_FINITE_PATTERN, (token) => (token[0] === '"' ? token : 'null'));
}

export function parseJson(text: string): unknown {
  try {
    // Python writes a missing number as NaN, which JSON does not allow.
    const hasNonFiniteNumbers = text.includes('NaN') || text.includes('Infinity');
    return JSON.parse(hasNonFiniteNumbers ? replaceNonFiniteNumbers(text) : text);
  } catch (error) {
    throw new FileError('damagedFile', `Invalid JSON: ${String(error)}`);
  }
}

/**
 * Parses a JSON object, deferring the objects in its arrays. One `JSON.parse` of a large feature
 * collection would block the UI and hold every coordinate array in memory at once.
 */
export async function splitJson(text: string, task: Task): Promise<SplitJson> {
  // Advances past the next brace that is outside a string.
  const bracePattern = /[^"{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}]*)*[{}]/y;
  const rootParts: string[] = [];
  let copiedLength = 0;
  let previousEnd = 0;
  let elementStart: number | null = null;
  let depth = 0;

  for (let braceCount = 1; advancePattern(bracePattern, text); braceCount++) {
    const end = bracePattern.lastIndex;
    if (text[end - 1] === '{') {
      checkLimit('nestingTooDeep', ++depth, MAX_NESTING_DEPTH);
      if (depth === 2) {
        const precedingText = text.slice(previousEnd, end - 1).trimEnd();
        elementStart = precedingText.endsWith(':') ? null : end - 1;
      }
    } else if (--depth === 1 && elementStart !== null) {
      rootParts.push(text.slice(copiedLength, elementStart), `{"range":[${elementStart},${end}]}`);
      copiedLength = end;
    }
    previousEnd = end;
    if (braceCount % BRACES_PER_PROGRESS_REPORT === 0) {
      await task.reportProgress(end / text.length);
    }
  }
  if (depth > 0) {
    throw new FileError('truncatedFile', `JSON ends with ${depth} unclosed objects.`);
  }

  rootParts.push(text.slice(copiedLength));
  return {
    root: parseJson(rootParts.join('')) as JsonObject,
    loadElement(element) {
      return isJsonObject(element)
        ? parseJson(text.slice(...(element.range as [number, number])))
        : element;
    },
  };
}
