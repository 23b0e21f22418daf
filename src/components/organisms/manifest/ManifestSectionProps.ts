import type { Project } from '@/services/projects/Project';
import type { Pubspec } from '@/services/pubspec/pubspec';

export type ManifestSectionProps = {
  project: Project;
  pubspec: Pubspec;
  /** Applies one of the functions in `editPubspec` to the draft. */
  onEdit: (edit: (text: string) => string) => void;
};
