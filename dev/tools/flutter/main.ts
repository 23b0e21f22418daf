import { type CommandHandler, createUsageError, ToolExit } from './commandLine';
import { runCreate } from './create';
import { runAnalyze, runClean, runDoctor, runTest, runVersion } from './maintenance';
import { runPub } from './pub';

const GLOBAL_FLAGS = ['--no-version-check', '--suppress-analytics', '--no-color'];

const COMMANDS: Record<string, CommandHandler> = {
  '--version': runVersion,
  '--disable-analytics': () => 0,
  '--help': printHelp,
  '-h': printHelp,
  analyze: runAnalyze,
  attach: async (args) => (await import('./preview/previewCommands')).runAttachCommand(args),
  'build apk': async (args) => (await import('./build/runBuild')).runBuild('apk', args),
  'build appbundle': async (args) => (await import('./build/runBuild')).runBuild('aab', args),
  'build bundle': async (args) => (await import('./preview/previewCommands')).runBuildBundleCommand(args),
  clean: runClean,
  create: runCreate,
  doctor: runDoctor,
  pub: runPub,
  run: async (args) => (await import('./preview/previewCommands')).runRunCommand(args),
  test: runTest,
};

function printHelp(): number {
  const names = Object.keys(COMMANDS).filter((name) => !name.startsWith('-'));
  console.log('Usage: flutter <command> [arguments]\n\nThis development stand-in has these commands:');
  console.log(names.map((name) => `  ${name}`).join('\n'));
  return 0;
}

async function dispatchCommand(args: string[]): Promise<number> {
  if (args.length === 0) return printHelp();
  for (const [name, handleCommand] of Object.entries(COMMANDS)) {
    const words = name.split(' ');
    if (words.every((word, index) => word === args[index])) return handleCommand(args.slice(words.length));
  }
  throw createUsageError(`Could not find a command named "${args.slice(0, 2).join(' ')}".`);
}

dispatchCommand(process.argv.slice(2).filter((arg) => !GLOBAL_FLAGS.includes(arg))).then(
  (exitCode) => (process.exitCode = exitCode),
  (error: unknown) => {
    console.error(error instanceof ToolExit ? error.message : error);
    process.exitCode = error instanceof ToolExit ? error.exitCode : 1;
  },
);
