import { join } from 'pathe';
import valid from 'semver/functions/valid';

import type { Project } from '../projects/Project';
import { setPubspecVersion } from '../pubspec/editPubspec';
import { parsePubspec, type Pubspec, safeParsePubspec } from '../pubspec/pubspec';
import { PubspecError } from '../pubspec/PubspecError';
import { isPlatformError } from '@/platform/PlatformError';
import type { BuildDependencies } from './BuildDependencies';
import type { SourceError } from './BuildFailure';

const PUBSPEC_PATH = 'pubspec.yaml';

type PubspecResult =
  { pubspec: Pubspec; text: string; error?: undefined } | { pubspec: null; error: SourceError };

/** Reads the editor's text, which is what a build saves first. A missing file counts as an empty one. */
export async function readProjectPubspec(
  { editor, i18n }: BuildDependencies,
  project: Project,
): Promise<PubspecResult> {
  const text = await editor
    .readFile(project, join(project.appDirectory, PUBSPEC_PATH))
    .catch((error: unknown) => {
      if (isPlatformError(error, 'notFound')) return '';
      throw error;
    });
  const result = safeParsePubspec(text);
  if (!(result instanceof PubspecError)) return { pubspec: result, text };

  const { namespace, code, parameters, message } = result;
  const detail = i18n.t(`${namespace}:errors.${code}`, { replace: parameters, defaultValue: message });
  return {
    pubspec: null,
    error: { detail, location: { path: PUBSPEC_PATH, lineNumber: Number(parameters.lineNumber) } },
  };
}

/** Changes only the `version` line. */
export function setVersionCode(
  { editor }: BuildDependencies,
  project: Project,
  versionCode: number,
): Promise<void> {
  return editor.editFile(project, join(project.appDirectory, PUBSPEC_PATH), (text) => {
    // Flutter's default name, 1.0, is not itself a valid version.
    const versionName = valid(parsePubspec(text).versionName) ?? '1.0.0';
    return setPubspecVersion(text, `${versionName}+${versionCode}`);
  });
}
