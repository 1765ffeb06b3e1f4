export const FORMER_MEMBER_NAME = 'Former member';

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return name === FORMER_MEMBER_NAME ? name : (splitWords(name)[0] ?? '');
}

export function getInitials(name: string, maxLength: number): string {
  // Destructuring reads a whole code point, so an emoji is not split.
  return splitWords(name)
    .slice(0, maxLength)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** "Maya", "Maya and Leo", "Maya, Leo and Zoe". */
export function formatNameList(names: readonly string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function formatKidNames(kids: readonly { name: string }[]): string {
  return formatNameList(kids.map((kid) => kid.name));
}
