import { memo, useDeferredValue } from 'react';

import type { Project } from '@/services/projects/Project';
import type { Pubspec } from '@/services/pubspec/pubspec';

import { useErrorToast } from '../common/useErrorToast';
import { AssetSection } from './AssetSection';
import { DependencyListSection } from './DependencyListSection';
import { FontSection } from './FontSection';

type Props = { project: Project; pubspec: Pubspec; text: string; onChangeText: (text: string) => void };

/** Memoized, so that typing in the fields above does not render a hundred rows again. */
export const ManifestLists = memo(function ManifestLists({ project, pubspec, text, onChangeText }: Props) {
  const showError = useErrorToast();
  // The rows follow the fields in an interruptible render, so a long manifest does not delay the screen.
  const hasMounted = useDeferredValue(true, false);
  if (!hasMounted) return null;

  function applyEdit(edit: (text: string) => string) {
    try {
      onChangeText(edit(text));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <DependencyListSection section="dependencies" pubspec={pubspec} onEdit={applyEdit} />
      <DependencyListSection section="dev_dependencies" pubspec={pubspec} onEdit={applyEdit} />
      <AssetSection project={project} pubspec={pubspec} onEdit={applyEdit} />
      <FontSection project={project} pubspec={pubspec} onEdit={applyEdit} />
    </>
  );
});
