import { CONTEXT_RULES } from './words/ambiguousWords';
import { convertWord } from './words/convertWord';
import { isIdentifier, type WordContext } from './words/isIdentifier';

const CONTEXT_LENGTH = 40;

/** A web address, a contraction with a slash, or a word. Examples: `WWW.EXAMPLE.ORG/AD`, `U/S`, `0.5NM`. */
const TOKEN = /(?:HTTPS?:|WWW\.)\S+|(?:U\/S|O\/R)\b|(?:\d+\.(?=\d))?[\wÀ-ɏ]+(?:'S\b)?/g;
/** The first letter of the text or of a sentence. Example: `. r`. */
const SENTENCE_START = /(?:^[-([ ]*|[.!?]\s)[a-z]/g;
const POSSESSIVE_SUFFIX = "'S";

function convertWordInContext(word: string, context: WordContext): string {
  if (word.endsWith(POSSESSIVE_SUFFIX)) return `${convertWord(word.slice(0, -POSSESSIVE_SUFFIX.length))}'s`;
  if (isIdentifier(word, context)) return word;
  const rule = CONTEXT_RULES.get(word)?.find(
    ({ before, after }) => (before?.test(context.before) ?? true) && (after?.test(context.after) ?? true),
  );
  return rule?.meaning ?? convertWord(word);
}

/** Like `convertToPlainLanguage`, for a phrase inside a sentence: the first word is not capitalized. */
export function convertPhrase(text: string): string {
  return text.replace(TOKEN, (word, index: number) => {
    const endIndex = index + word.length;
    return convertWordInContext(word, {
      before: text.slice(Math.max(0, index - CONTEXT_LENGTH), index),
      after: text.slice(endIndex, endIndex + CONTEXT_LENGTH),
    });
  });
}

/** Expands contractions and applies sentence case. Identifiers and unknown short words stay in capitals. */
export function convertToPlainLanguage(text: string): string {
  return convertPhrase(text).replace(SENTENCE_START, (start) => start.toUpperCase());
}
