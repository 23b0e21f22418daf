import type { BuildOptions } from '@/services/build/BuildOptions';
import type { FormChoices } from '@/services/build/BuildService';
import type { Project } from '@/services/projects/Project';

/** What every part of the Build form reads and changes. */
export interface BuildFormState {
  project: Project;
  options: BuildOptions;
  choices: FormChoices;
  /** Shows the change at once, remembers it, and reports its own errors. */
  updateOptions: (changes: Partial<BuildOptions>) => void;
  /** Reads the project again, after the form has edited one of its files. */
  reload: () => Promise<unknown>;
}
