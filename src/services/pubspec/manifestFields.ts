import { z } from 'zod';

import { setPubspecDescription, setPubspecName, setPubspecVersion, setSdkConstraint } from './editPubspec';
import type { Pubspec } from './pubspec';
import { getAppVersion, getLanguageVersion, isValidConstraint, isValidVersion } from './versions';

const MAX_VERSION_CODE = 2_100_000_000;
// Pub's own list. It is shorter than the one that `flutter create` applies to a new project.
const RESERVED_WORD_PATTERN =
  /^(assert|break|case|catch|class|const|continue|default|do|else|enum|extends|false|final|finally|for|if|in|is|new|null|rethrow|return|super|switch|this|throw|true|try|var|void|while|with)$/;

/** The schemas below give one of these as the message of an issue. The UI translates it. */
export type ManifestIssue =
  | 'required'
  | 'nameFormat'
  | 'reservedWord'
  | 'versionFormat'
  | 'versionCodeTooLarge'
  | 'constraintFormat'
  | 'sdkLowerBound'
  | 'duplicate';

const withIssue = (issue: ManifestIssue) => ({ error: issue, abort: true });

export const requiredTextSchema = z.string().trim().min(1, withIssue('required'));
export const constraintSchema = requiredTextSchema.refine(isValidConstraint, withIssue('constraintFormat'));
const nameSchema = requiredTextSchema
  .regex(/^[a-z_][a-z0-9_]*$/, withIssue('nameFormat'))
  .refine((name) => !RESERVED_WORD_PATTERN.test(name), withIssue('reservedWord'));

export function createDependencyNameSchema({ name, dependencies, devDependencies }: Pubspec) {
  const takenNames = [name, ...[...dependencies, ...devDependencies].map((dependency) => dependency.name)];
  return nameSchema.refine((newName) => !takenNames.includes(newName), withIssue('duplicate'));
}

const FIELDS = {
  name: { schema: nameSchema, setValue: setPubspecName },
  description: { schema: z.string(), setValue: setPubspecDescription },
  version: {
    schema: z
      .string()
      .trim()
      .refine((version) => version === '' || isValidVersion(version), withIssue('versionFormat'))
      .refine(
        (version) => getAppVersion(version).versionCode <= MAX_VERSION_CODE,
        withIssue('versionCodeTooLarge'),
      ),
    setValue: setPubspecVersion,
  },
  sdkConstraint: {
    schema: constraintSchema.refine(
      (constraint) => getLanguageVersion(constraint) !== null,
      withIssue('sdkLowerBound'),
    ),
    setValue: setSdkConstraint,
  },
};

export type ManifestField = keyof typeof FIELDS;
/** What the user has typed into the form's text fields. */
export type FieldValues = Partial<Record<ManifestField, string>>;

export function getFieldValue(pubspec: Pubspec, field: ManifestField): string {
  return pubspec[field]?.trim() ?? '';
}

export function findFieldIssue(field: ManifestField, value: string): string | undefined {
  return FIELDS[field].schema.safeParse(value).error?.issues[0]?.message;
}

export function listChangedFields(pubspec: Pubspec, values: FieldValues): [ManifestField, string][] {
  return (Object.entries(values) as [ManifestField, string][])
    .map(([field, value]): [ManifestField, string] => [field, value.trim()])
    .filter(([field, value]) => value !== getFieldValue(pubspec, field));
}

export function applyFieldChanges(text: string, changes: [ManifestField, string][]): string {
  return changes.reduce((editedText, [field, value]) => FIELDS[field].setValue(editedText, value), text);
}
