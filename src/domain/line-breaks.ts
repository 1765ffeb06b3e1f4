/** Phrases that are hard to read across two lines. */
const PHRASE_PATTERNS = [
  /\d [AP]M\b/g, // 6:30 PM
  /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d/g, // Mar 9
  /\(a guess\)/g,
  /(?<=· )\d+ /g, // Today · 3 riders
];

/** Replaces the space inside each such phrase with a no-break space. */
export function insertNoBreakSpaces(text: string): string {
  return PHRASE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, (phrase) => phrase.replace(' ', '\u00A0')),
    text,
  );
}
