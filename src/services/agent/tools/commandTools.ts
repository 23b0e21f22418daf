import { z } from 'zod';

import { ProgramRunner } from '../../terminal/ProgramRunner';
import { resolveAgentPath } from '../policy/agentPaths';
import { AGENT_PROGRAMS, type AgentProgram, checkCommand, listSubcommands } from '../policy/checkCommand';
import { ToolError, ToolRefusal } from '../ToolError';
import { defineTool, type ToolContext } from './AgentTool';
import { BoundedText } from './boundedText';
import { raceWithTimeout, TIMED_OUT } from './raceWithTimeout';

const DEFAULT_TIMEOUT_SECONDS = 120;
const MAX_TIMEOUT_SECONDS = 600;
/** A committed key.properties appears in diffs, although the file tools refuse it. */
const KEYSTORE_PASSWORD_PATTERN = /^([ +-]{0,2}\uFEFF?(?:store|key)Password[ \t]*[=:]).*/gm;

interface Invocation {
  tool: AgentProgram;
  args: string[];
  workingDirectory: string;
}

const runCommandTool = defineTool({
  name: 'run_command',
  description: [
    'Runs flutter, dart or git in the project, without a shell or stdin, and returns the exit code and the output.',
    'git runs in the project root; flutter and dart run in the directory of the app’s pubspec.yaml.',
    'Subcommands that change files, push or run project code need the "Allow changes" switch. Subcommands:',
    ...AGENT_PROGRAMS.map((program) => `${program}: ${listSubcommands(program).join(', ')}`),
  ].join('\n'),
  inputSchema: z.object({
    command: z.enum(AGENT_PROGRAMS),
    args: z
      .array(z.string().max(20_000))
      .min(1)
      .max(200)
      .describe('Starting with the subcommand: ["status", "-s"]'),
    timeout_seconds: z
      .int()
      .min(1)
      .max(MAX_TIMEOUT_SECONDS)
      .optional()
      .describe(`Default ${DEFAULT_TIMEOUT_SECONDS}`),
  }),
  timeoutMs: (MAX_TIMEOUT_SECONDS + 30) * 1000,
  run: async (
    { command: tool, args, timeout_seconds: timeoutSeconds = DEFAULT_TIMEOUT_SECONDS },
    context,
  ) => {
    const invocation = await authorizeCommand(tool, args, context);
    if (context.commandPermits.isLocked()) {
      throw new ToolError('Too many commands are running. Wait for one to finish.');
    }
    return {
      text: await context.commandPermits.runExclusive(() => runProgram(invocation, timeoutSeconds, context)),
    };
  },
});

export const commandTools = [runCommandTool];

async function authorizeCommand(
  tool: AgentProgram,
  args: string[],
  context: ToolContext,
): Promise<Invocation> {
  const { platform, project } = context;
  const workingDirectory = tool === 'git' ? project.rootDirectory : project.appDirectory;
  const command = checkCommand(tool, args);
  await Promise.all(
    command.paths.map((path) => resolveAgentPath(platform.fileSystem, project, path, workingDirectory)),
  );
  if (!command.isReadOnly) context.assertCanChange(command.name);
  if (command.remoteName !== null) await assertConfiguredRemote(command.remoteName, context);
  const globalArgs = tool === 'git' ? ['-c', 'core.quotePath=false'] : [];
  return { tool, args: [...globalArgs, ...command.args], workingDirectory };
}

/** A URL would let the agent send the project anywhere, with the user's SSH keys. */
async function assertConfiguredRemote(remoteName: string, { processes, project, signal }: ToolContext) {
  const workingDirectory = project.rootDirectory;
  const { stdout } = await processes.runCommand({ tool: 'git', args: ['remote'], workingDirectory, signal });
  if (remoteName === '' || !stdout.split('\n').includes(remoteName)) {
    throw new ToolRefusal(
      `${remoteName} is not a configured remote. The user adds remotes on Pipit’s Git screen.`,
    );
  }
}

async function runProgram(
  invocation: Invocation,
  timeoutSeconds: number,
  context: ToolContext,
): Promise<string> {
  const output = new BoundedText();
  const abortController = new AbortController();
  context.signal.addEventListener('abort', () => abortController.abort());
  if (context.signal.aborted) abortController.abort();
  const exit = new ProgramRunner(context).runProgram({
    ...invocation,
    project: context.project,
    signal: abortController.signal,
    onOutput: output.append,
    onStart: (handle) => void handle.closeStdin(),
  });

  const exitCode = await raceWithTimeout(exit, timeoutSeconds * 1000);
  if (exitCode === TIMED_OUT) {
    abortController.abort();
    await Promise.allSettled([exit]);
  }
  const status =
    exitCode === TIMED_OUT ? `Stopped after the timeout of ${timeoutSeconds} s.` : `Exit code ${exitCode}`;
  const text = `${status}\n${output.getText().replace(KEYSTORE_PASSWORD_PATTERN, '$1****')}`.trimEnd();
  if (exitCode !== 0) throw new ToolError(text);
  return text;
}
