/** Upper bounds in em for the advance of a character, in Inter SemiBold or a system font. */
const CHARACTER_CLASSES: [pattern: RegExp, width: number][] = [
  [/[\s.,:;'’!|iIjlíìîïії]/, 0.33],
  [/[frt()\-/1²]/, 0.46],
  [/[mwMW@%&—…æœÆŒжмфшщыюЖМФШЩЫЮ]/, 1.08],
  [/[a-zß-ÿа-яё]/, 0.64],
  [/\d/, 0.68],
  [/[ -\u1FFF]/, 0.8],
  [/[\u3000-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]/, 1],
];

/** Emoji and other symbols. */
const DEFAULT_CHARACTER_WIDTH = 1.4;

/** A marker bitmap needs its size before layout, when text cannot be measured yet. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    const characterClass = CHARACTER_CLASSES.find(([pattern]) => pattern.test(character));
    widthEm += characterClass?.[1] ?? DEFAULT_CHARACTER_WIDTH;
  }
  return widthEm * fontSize;
}
