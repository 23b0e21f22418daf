import { ToolRefusal } from '../ToolError';
import type { CommandRules } from './CommandRule';
import { DART_RULES, FLUTTER_RULES } from './dartRules';
import { GIT_RULES } from './gitRules';
import { parseArguments } from './parseArguments';

export const AGENT_PROGRAMS = ['flutter', 'dart', 'git'] as const;
export type AgentProgram = (typeof AGENT_PROGRAMS)[number];

const RULES: Record<AgentProgram, CommandRules> = {
  flutter: FLUTTER_RULES,
  dart: DART_RULES,
  git: GIT_RULES,
};

export interface CheckedCommand {
  /** The program and its subcommand, such as `git commit`. */
  name: string;
  args: string[];
  isReadOnly: boolean;
  /** Every part of an operand that the program could read as a path. The caller confines them. */
  paths: string[];
  /** The caller checks that this is a configured remote. */
  remoteName: string | null;
}

export function listSubcommands(program: AgentProgram): string[] {
  return Object.keys(RULES[program]);
}

/** Refuses a subcommand or an option that is not on the allow-list. Nothing may precede the subcommand. */
export function checkCommand(program: AgentProgram, args: string[]): CheckedCommand {
  const [subcommand, rule] = findRule(program, args);
  const name = `${program} ${subcommand}`;
  const subcommandWords = subcommand.split(' ');
  const ownArgs = args.slice(subcommandWords.length);
  const parsed = parseArguments(name, ownArgs, rule);

  const { operands: operandRule, isReadOnly = false, addedArgs = [] } = rule;
  if (operandRule && !parsed.operands.every((operand) => operandRule.pattern.test(operand))) {
    throw new ToolRefusal(`${name} takes ${operandRule.description}.`);
  }
  return {
    name,
    args: [...subcommandWords, ...addedArgs, ...ownArgs],
    isReadOnly: typeof isReadOnly === 'function' ? isReadOnly(parsed) : isReadOnly,
    // A path can follow a revision (`HEAD:path`), a URL scheme or a script's `--option=`.
    paths: [...new Set(parsed.operands.flatMap((operand) => [operand, ...operand.split(/[:=]/)]))],
    remoteName: rule.hasRemoteOperand ? (parsed.operands[0] ?? null) : null,
  };
}

function findRule(program: AgentProgram, args: string[]) {
  const entry = Object.entries(RULES[program]).find(([subcommand]) =>
    subcommand.split(' ').every((word, index) => word === args[index]),
  );
  if (entry) return entry;
  const previewHint = program === 'flutter' && args[0] === 'run' ? ' Use start_preview to run the app.' : '';
  throw new ToolRefusal(
    `${[program, ...args.slice(0, 2)].join(' ')} is not allowed.${previewHint} ` +
      `The first argument must be one of: ${listSubcommands(program).join(', ')}.`,
  );
}
