/** Issuers wrap at up to 69 columns. A much shorter line ends on purpose. */
const MIN_WRAPPED_LINE_LENGTH = 45;
/** Examples: `GRASS STRIP DURING`, `TWY A,`, `461530N0074530E -`. */
const UNFINISHED_LINE_END = /(?: [A-Z]+|[,-])$/i;
/** The start of a list item or an empty line. Examples: `1. `, `(2)`, `B) `, `- `. */
const ITEM_START = /^(?:\(?\w{1,2}\)|\w{1,2}\.(?!\d)|[-*]|$)/;

function continuesSentence(line: string, nextLine: string): boolean {
  const isTableRow = line.includes('  ') || line.split(' ')[0] === nextLine.split(' ')[0];
  const isWrapped = line.length >= MIN_WRAPPED_LINE_LENGTH && UNFINISHED_LINE_END.test(line);
  return isWrapped && !isTableRow && !ITEM_START.test(nextLine);
}

/** Removes the line ends inside sentences, which look ragged on a narrow screen. Lists and tables keep theirs. */
export function joinWrappedLines(text: string): string {
  return text
    .split('\n')
    .map((line, index, lines) => line + (continuesSentence(line, lines[index + 1] ?? '') ? ' ' : '\n'))
    .join('')
    .trimEnd();
}
