import type { CoreServices } from '../core/CoreServices';
import type { Project } from '../projects/Project';
import type { Pubspec } from '../pubspec/pubspec';
import { DependencyError } from './DependencyError';
import { findDeclaration } from './packageUpdates';
import type { PubOptions } from './PubRunner';

const DETAIL_LINE_COUNT = 12;

export function usesBuildRunner(pubspec: Pubspec): boolean {
  return findDeclaration(pubspec, 'build_runner') !== null;
}

/** Runs the project's code generators. The project must be trusted and its packages resolved. */
export async function runBuildRunner(core: CoreServices, project: Project, { signal, onOutput }: PubOptions) {
  const { processes, backgroundWork, events, i18n } = core;
  const title = i18n.t('dependencies:generate.notification', { name: project.name });
  try {
    const { exitCode, stdout, stderr } = await backgroundWork.runWithHold(title, () =>
      processes.runCommand({
        tool: 'dart',
        // Without the flag, older versions ask on stdin before they replace generated files.
        args: ['run', 'build_runner', 'build', '--delete-conflicting-outputs'],
        workingDirectory: project.appDirectory,
        signal,
        onOutput: (_, text) => onOutput?.(text),
      }),
    );
    if (exitCode !== 0) {
      const detail = `${stdout}${stderr}`.trim().split('\n').slice(-DETAIL_LINE_COUNT).join('\n');
      throw new DependencyError('generationFailed', `build_runner exited with code ${exitCode}`, { detail });
    }
  } finally {
    events.emit('filesChanged', { projectId: project.id });
  }
}
