export interface ParsedArguments {
  /** Each option by its name, with its value, or an empty string for a flag. */
  options: Map<string, string>;
  operands: string[];
}

/** What the agent may pass to one subcommand. Options are allow-listed too, since git accepts abbreviations. */
export interface CommandRule {
  /** Space-separated options without a value. `-<n>` allows a number, as in `git log -5`. */
  flags?: string;
  /** Space-separated options with a value. None of them takes a path or a program. */
  valueOptions?: string;
  /** Whether it runs without "Allow changes". */
  isReadOnly?: boolean | ((parsed: ParsedArguments) => boolean);
  /** Restricts the operands, which are always checked as paths too. */
  operands?: { pattern: RegExp; description: string };
  /** The first operand must name a configured remote, and not a URL or a path. */
  hasRemoteOperand?: boolean;
  /** Everything after the first operand belongs to the project's own script. */
  hasScriptArguments?: boolean;
  /** Inserted after the subcommand. */
  addedArgs?: string[];
}

/** Keyed by subcommand, which may have two words. */
export type CommandRules = Record<string, CommandRule>;
