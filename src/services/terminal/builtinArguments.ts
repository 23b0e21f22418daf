import { TerminalError } from './TerminalError';

interface BuiltinSyntax {
  usage: string;
  /** The letters of the options that the built-in accepts. */
  flags?: string;
  minOperandCount?: number;
  maxOperandCount?: number;
}

/** Separates short options (`-rf`) from operands. Everything after `--` is an operand. */
export function parseBuiltinArguments(args: string[], syntax: BuiltinSyntax) {
  const { usage, flags: allowedFlags = '', minOperandCount = 0, maxOperandCount = Infinity } = syntax;
  const separatorIndex = args.includes('--') ? args.indexOf('--') : args.length;
  const isOption = (arg: string, index: number) => index <= separatorIndex && /^-./.test(arg);
  const options = args.filter(isOption).filter((option) => option !== '--');
  const operands = args.filter((arg, index) => !isOption(arg, index));

  const unknownOption = options.find((option) => !new RegExp(`^-[${allowedFlags}]+$`).test(option));
  if (unknownOption !== undefined) {
    const parameters = { option: unknownOption, usage };
    throw new TerminalError('unknownOption', `${unknownOption} is not in: ${usage}`, parameters);
  }
  if (operands.length < minOperandCount || operands.length > maxOperandCount) {
    throw new TerminalError('usage', `${operands.length} operands do not match: ${usage}`, { usage });
  }
  return { flags: new Set(options.join('').toLowerCase()), operands };
}
