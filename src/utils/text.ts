/** Returns `text` in lower case and without accents, for comparing what a user types. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function getInitials(name: string): string {
  const words = splitWords(name);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
