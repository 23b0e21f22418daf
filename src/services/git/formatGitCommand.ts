const BARE_WORD = /^[\w@%+=:,./-]+$/;
/** A shell expands these even between double quotes. */
const SPECIAL_IN_DOUBLE_QUOTES = /["$`\\!]/;

/** The command as the user would type it in a shell. A message is always quoted, as tutorials write it. */
export function formatGitCommand(args: string[]): string {
  const words = args.map((arg, index) =>
    BARE_WORD.test(arg) && args[index - 1] !== '-m' ? arg : quoteWord(arg),
  );
  return ['git', ...words].join(' ');
}

function quoteWord(word: string): string {
  return SPECIAL_IN_DOUBLE_QUOTES.test(word) ? `'${word.replaceAll("'", String.raw`'\''`)}'` : `"${word}"`;
}
