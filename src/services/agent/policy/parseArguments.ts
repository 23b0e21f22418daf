import { ToolRefusal } from '../ToolError';
import type { CommandRule, ParsedArguments } from './CommandRule';

/** git reads a value of these only when it is attached, so the next argument must be checked as its own. */
const ATTACHED_VALUE_OPTIONS = new Set(['--pretty', '--format', '-U', '--unified', '--untracked-files']);

/** Reads `args` as the tool will, and refuses any option that `rule` does not list. */
export function parseArguments(commandName: string, args: string[], rule: CommandRule): ParsedArguments {
  const flags = rule.flags?.split(' ') ?? [];
  const valueOptions = rule.valueOptions?.split(' ') ?? [];
  const parsed: ParsedArguments = { options: new Map(), operands: [] };
  const pendingArgs = [...args];

  for (let arg = pendingArgs.shift(); arg !== undefined; arg = pendingArgs.shift()) {
    const { name, attachedText } = splitOption(arg);
    if (arg === '--') {
      parsed.operands.push(...pendingArgs.splice(0));
    } else if (!arg.startsWith('-')) {
      parsed.operands.push(arg, ...(rule.hasScriptArguments ? pendingArgs.splice(0) : []));
    } else if (flags.includes(/^-\d+$/.test(arg) ? '-<n>' : arg)) {
      parsed.options.set(arg, '');
    } else if (valueOptions.includes(name)) {
      const value = attachedText ?? (ATTACHED_VALUE_OPTIONS.has(name) ? undefined : pendingArgs.shift());
      parsed.options.set(name, value ?? '');
    } else if (!arg.startsWith('--') && flags.includes(name) && /^[a-z]/i.test(attachedText ?? '')) {
      // Short options can be bundled: `-am` is `-a -m`.
      parsed.options.set(name, '');
      pendingArgs.unshift(`-${attachedText ?? ''}`);
    } else {
      const allowedOptions = [...flags, ...valueOptions].join(' ') || 'none';
      throw new ToolRefusal(`${commandName} may not be given ${arg}. Allowed options: ${allowedOptions}`);
    }
  }
  return parsed;
}

/** `--name=text` or `-ntext`. */
function splitOption(arg: string): { name: string; attachedText?: string } {
  const match = /^(--[^=]+)=([^]*)$/.exec(arg) ?? /^(-[^-])([^]+)$/.exec(arg);
  return { name: match?.[1] ?? arg, attachedText: match?.[2] };
}
