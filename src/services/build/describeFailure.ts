import type { TFunction } from 'i18next';

import { formatBytes } from '@/utils/format';

import { formatBuildCommand } from './buildCommand';
import type { BuildFailure } from './BuildFailure';
import type { BuildRecord } from './BuildRecord';

interface FailureText {
  title: string;
  message: string;
  /** Tool output, to show as code. */
  output?: string;
}

/** One wording for the card, the notification, the log and the prompt. */
export function describeFailure(failure: BuildFailure, t: TFunction<'build'>): FailureText {
  const title = t(`failures.${failure.kind}.title`);
  switch (failure.kind) {
    case 'compileError':
    case 'kotlinError':
    case 'resourceError':
    case 'invalidPubspec':
    case 'incompatibleTool':
      return { title, message: failure.detail };
    case 'gradleScriptError':
    case 'versionConflict':
    case 'signingFailed':
    case 'unknown':
      return { title, message: t(`failures.${failure.kind}.message`), output: failure.detail };
    case 'keyUnusable':
      return { title, message: t(`keyProblems.${failure.problem}.message`) };
    case 'invalidOutput':
      return { title, message: t(`failures.invalidOutput.${failure.problem}`) };
    case 'insufficientStorage':
      return {
        title,
        message: t('failures.insufficientStorage.message', { size: formatBytes(failure.shortfallBytes) }),
      };
    default:
      return {
        title,
        message: t(`build:failures.${failure.kind}.message`, { replace: failure, defaultValue: title }),
      };
  }
}

/** Text for an AI assistant. `logLines` are already masked. */
export function formatFailurePrompt(
  record: BuildRecord,
  failure: BuildFailure,
  logLines: string[],
  t: TFunction<'build'>,
): string {
  const { title, message, output } = describeFailure(failure, t);
  const { location, excerpt } = 'location' in failure ? failure : { location: null, excerpt: undefined };
  const sections = [
    t('prompt.introduction'),
    `${t('prompt.command')}\n${formatCodeBlock(formatBuildCommand(record))}`,
    `${title}\n${message}`,
    output && formatCodeBlock(output),
    location && `${location.path}:${location.lineNumber}`,
    excerpt &&
      `${t('prompt.excerpt', { lineNumber: excerpt.firstLineNumber })}\n${formatCodeBlock(excerpt.code)}`,
    logLines.length > 0 && `${t('prompt.log')}\n${formatCodeBlock(logLines.join('\n'))}`,
  ];
  return `${sections.filter(Boolean).join('\n\n')}\n`;
}

/** The fence is longer than any run of backticks in `code`, so the code cannot close it. */
function formatCodeBlock(code: string): string {
  const fence = '`'.repeat(Math.max(2, ...(code.match(/`+/g) ?? []).map(({ length }) => length)) + 1);
  return `${fence}\n${code}\n${fence}`;
}
