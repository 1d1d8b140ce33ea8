const WHITESPACE = /\s+/;

export function splitWords(text: string): string[] {
  return text.split(WHITESPACE).filter(Boolean);
}
