import { z } from 'zod';

const MAX_PROJECT_NAME_LENGTH = 64;
const MAX_SUFFIX_LENGTH = '_9999'.length;

const toWordSet = (words: string) => new Set(words.trim().split(/\s+/));

const DART_KEYWORDS = toWordSet(`
  abstract as assert async await break case catch class const continue covariant default deferred do dynamic
  else enum export extends extension external factory false final finally for function get hide if implements
  import in inout interface is late library mixin native new null of on operator out part patch required rethrow
  return set show source static super switch sync this throw true try typedef var void while with yield`);

// A package cannot share its name with one that it depends on, and a new project depends on these.
const TEMPLATE_DEPENDENCIES = toWordSet(`
  boolean_selector characters clock collection cupertino_icons fake_async flutter flutter_lints flutter_test
  leak_tracker leak_tracker_flutter_testing leak_tracker_testing lints matcher material_color_utilities meta path
  sky_engine source_span stack_trace stream_channel string_scanner term_glyph test_api vector_math vm_service`);

// The organization and the name become the Android package, where Java's and Kotlin's keywords do not compile.
const JVM_KEYWORDS = toWordSet(`
  abstract as assert boolean break byte case catch char class const continue default do double else enum extends
  false final finally float for fun goto if implements import in instanceof int interface is long native new null
  object package private protected public return short static strictfp super switch synchronized this throw throws
  transient true try typealias typeof val var void volatile when while`);

/** The schemas below give one of these as the message of an issue. The UI translates it. */
export type NameIssue =
  | 'required'
  | 'tooLong'
  | 'packageNameFormat'
  | 'reservedWord'
  | 'dependencyName'
  | 'directoryNameFormat'
  | 'organizationFormat'
  | 'organizationKeyword'
  | 'taken';

const withIssue = (issue: NameIssue) => ({ error: issue, abort: true });

const nameSchema = z
  .string()
  .min(1, withIssue('required'))
  .max(MAX_PROJECT_NAME_LENGTH, withIssue('tooLong'));

export const packageNameSchema = nameSchema
  .regex(/^[a-z][a-z0-9_]*$/, withIssue('packageNameFormat'))
  .refine((name) => !DART_KEYWORDS.has(name) && !JVM_KEYWORDS.has(name), withIssue('reservedWord'))
  .refine((name) => !TEMPLATE_DEPENDENCIES.has(name), withIssue('dependencyName'));

/** The name of a renamed, cloned or imported project, which need not be its package name. */
export const directoryNameSchema = nameSchema.regex(
  /^[\p{L}\p{N}_]([\p{L}\p{M}\p{N}_. -]*[\p{L}\p{M}\p{N}_-])?$/u,
  withIssue('directoryNameFormat'),
);

export const organizationSchema = z
  .string()
  .min(1, withIssue('required'))
  .max(128, withIssue('organizationFormat'))
  .regex(/^[a-z][a-z0-9_]*(\.[a-z][a-z0-9_]*)+$/i, withIssue('organizationFormat'))
  .refine(
    (orgId) => !orgId.split('.').some((part) => JVM_KEYWORDS.has(part)),
    withIssue('organizationKeyword'),
  );

/** Turns a repository's or an archive's name into a valid project name that is not in `takenNames`. */
export function findAvailableName(suggestedName: string, takenNames: string[]): string {
  const baseName =
    suggestedName
      .normalize('NFC')
      .replace(/[^\p{L}\p{M}\p{N}_. -]+/gu, '_')
      .replace(/^[\p{M}. -]+/u, '')
      .slice(0, MAX_PROJECT_NAME_LENGTH - MAX_SUFFIX_LENGTH)
      // The slice may end in half of a surrogate pair.
      .replace(/[\p{Cs}. ]+$/u, '') || 'project';
  let name = baseName;
  for (let suffix = 2; takenNames.includes(name); suffix++) name = `${baseName}_${suffix}`;
  return name;
}

/** The first thing wrong with `value` under one of the schemas above, or undefined when it is valid. */
export function findNameIssue(
  schema: z.ZodString,
  value: string,
  takenNames: string[] = [],
): NameIssue | undefined {
  const issue = schema.safeParse(value).error?.issues[0]?.message as NameIssue | undefined;
  return issue ?? (takenNames.includes(value) ? 'taken' : undefined);
}
