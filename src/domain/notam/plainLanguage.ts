import { CONTEXT_RULES } from './words/ambiguousWords';
import { convertWord } from './words/convertWord';
import { isIdentifier, type WordContext } from './words/isIdentifier';

const CONTEXT_LENGTH = 40;

/** Example: `WWW.EXAMPLE.ORG/AD`. */
const WEB_ADDRESS = /(?:HTTPS?:|WWW\.)\S+/;
/** Contractions of two parts. Example: `U/S`. */
const COMPOUND = /(?:U\/S|O\/[RS]|AD AP|S-LOC|DE-ICING)\b/;
/** Examples: `CLSD`, `0.5NM`, `PILOT'S`. */
const WORD = /(?:\d+\.(?=\d))?[\wÀ-ɏ]+(?:'S\b)?/;
const TOKEN = new RegExp(`${WEB_ADDRESS.source}|${COMPOUND.source}|${WORD.source}`, 'g');
/** Examples: `r`, `- r`. */
const TEXT_START = /^[-([ ]*[a-z]/;
/** Example: `. r`. */
const SENTENCE_START = /[.!?]\s[a-z]/g;
const POSSESSIVE_SUFFIX = "'S";

function convertWordInContext(word: string, context: WordContext): string {
  if (word.endsWith(POSSESSIVE_SUFFIX)) return `${convertWord(word.slice(0, -POSSESSIVE_SUFFIX.length))}'s`;
  if (WEB_ADDRESS.test(word) || isIdentifier(word, context)) return word;
  const rule = CONTEXT_RULES.get(word)?.find(
    ({ before, after }) => (before?.test(context.before) ?? true) && (after?.test(context.after) ?? true),
  );
  return rule?.meaning ?? convertWord(word);
}

/** Like `convertToPlainLanguage`, for a phrase inside a sentence: the first word is not capitalized. */
export function convertPhrase(text: string): string {
  const convertedText = text.replace(TOKEN, (word, index: number) => {
    const endIndex = index + word.length;
    return convertWordInContext(word, {
      before: text.slice(Math.max(0, index - CONTEXT_LENGTH), index),
      after: text.slice(endIndex, endIndex + CONTEXT_LENGTH),
    });
  });
  return convertedText.replace(SENTENCE_START, (start) => start.toUpperCase());
}

/** Expands contractions and applies sentence case. Identifiers and unknown short words stay in capitals. */
export function convertToPlainLanguage(text: string): string {
  return convertPhrase(text).replace(TEXT_START, (start) => start.toUpperCase());
}
