import { type Document, visit } from 'yaml';
import { z } from 'zod';

import { getErrorText } from '../core/AppError';
import { PubspecError } from './PubspecError';
import { type AppVersion, getAppVersion } from './versions';
import { createSyntaxError, findLineNumber, parseYamlDocument, type YamlPath } from './yamlDocument';

export type DependencySection = 'dependencies' | 'dev_dependencies';

export type Dependency = { name: string } & (
  | { source: 'hosted'; constraint: string | null; hostedUrl: string | null }
  | { source: 'sdk'; sdk: string }
  | { source: 'path'; path: string }
  | { source: 'git'; url: string; ref: string | null }
);

export interface FontFile {
  asset: string;
  weight: string | null;
  style: string | null;
}

export interface FontFamily {
  family: string;
  fonts: FontFile[];
}

export interface Pubspec extends AppVersion {
  name: string;
  description: string | null;
  /** The `version` field as written. */
  version: string | null;
  sdkConstraint: string | null;
  defaultFlavor: string | null;
  dependencies: Dependency[];
  devDependencies: Dependency[];
  dependencyOverrides: Dependency[];
  /** Paths of files, or of directories with a trailing slash. */
  assets: string[];
  fonts: FontFamily[];
  /** The member paths or globs, when this package is the root of a pub workspace. */
  workspacePaths: string[];
  isWorkspaceMember: boolean;
  /** Null unless this package is a Flutter plugin. */
  plugin: { hasAndroidCode: boolean } | null;
}

const optionalText = z.string().nullable().default(null);
const optionalList = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

const descriptorSchema = z.object({
  version: optionalText,
  sdk: z.string().optional(),
  path: z.string().optional(),
  git: z.union([z.string(), z.object({ url: z.string(), ref: optionalText })]).optional(),
  hosted: z.union([z.string(), z.object({ url: optionalText })]).nullish(),
});

const dependenciesSchema = z
  .record(z.string(), z.union([z.null(), z.string(), descriptorSchema]))
  .nullish()
  .transform((entries) => Object.entries(entries ?? {}).map(([name, value]) => toDependency(name, value)));

const pluginSchema = z.object({
  androidPackage: z.string().nullish(),
  platforms: z
    .object({
      android: z.object({ pluginClass: z.string().nullish(), ffiPlugin: z.string().nullish() }).nullish(),
    })
    .nullish(),
});

const flutterSchema = z.object({
  'default-flavor': optionalText,
  assets: optionalList(z.union([z.string(), z.object({ path: z.string() }).transform(({ path }) => path)])),
  fonts: optionalList(
    z.object({
      family: z.string(),
      fonts: optionalList(z.object({ asset: z.string(), weight: optionalText, style: optionalText })),
    }),
  ),
  plugin: pluginSchema.nullish(),
});

const pubspecSchema = z.object({
  name: z.string().min(1),
  description: optionalText,
  version: optionalText,
  environment: z.object({ sdk: optionalText }).nullish(),
  dependencies: dependenciesSchema,
  dev_dependencies: dependenciesSchema,
  dependency_overrides: dependenciesSchema,
  workspace: optionalList(z.string()),
  resolution: optionalText,
  flutter: flutterSchema.nullish(),
});

const overridesSchema = z.object({ dependency_overrides: dependenciesSchema }).nullable();

/** Throws a PubspecError for invalid YAML, a missing name or a field of the wrong shape. */
export function parsePubspec(text: string): Pubspec {
  const { name, description, version, environment, flutter, ...fields } = parseFields(text, pubspecSchema);
  return {
    name,
    description,
    version,
    ...getAppVersion(version),
    sdkConstraint: environment?.sdk ?? null,
    defaultFlavor: flutter?.['default-flavor'] ?? null,
    dependencies: fields.dependencies,
    devDependencies: fields.dev_dependencies,
    dependencyOverrides: fields.dependency_overrides,
    assets: flutter?.assets ?? [],
    fonts: flutter?.fonts ?? [],
    workspacePaths: fields.workspace,
    isWorkspaceMember: fields.resolution === 'workspace',
    plugin: flutter?.plugin ? { hasAndroidCode: hasAndroidCode(flutter.plugin) } : null,
  };
}

/** For callers to which an invalid pubspec is an ordinary state. */
export function safeParsePubspec(text: string): Pubspec | PubspecError {
  try {
    return parsePubspec(text);
  } catch (error) {
    if (error instanceof PubspecError) return error;
    throw error;
  }
}

/** Reads pubspec_overrides.yaml. */
export function parsePubspecOverrides(text: string): Dependency[] {
  return parseFields(text, overridesSchema)?.dependency_overrides ?? [];
}

function parseFields<Schema extends z.ZodType>(text: string, schema: Schema): z.output<Schema> {
  const document = parseYamlDocument(text);
  const result = schema.safeParse(convertToStrings(text, document));
  if (result.success) return result.data;

  const path = (result.error.issues[0]?.path ?? []) as YamlPath;
  const lineNumber = findLineNumber(text, document, path);
  if (path.length === 0 || path[0] === 'name') {
    throw new PubspecError('missingName', 'The pubspec has no name field', { lineNumber });
  }
  const field = path.join('.');
  throw new PubspecError('invalidField', `Field ${field} has an unexpected type`, { field, lineNumber });
}

/** Every scalar but null becomes the string that was written, so that `1.10` is not read as 1.1. */
function convertToStrings(text: string, document: Document): unknown {
  visit(document, {
    Scalar(_, scalar) {
      if (scalar.value !== null) scalar.value = scalar.source;
    },
  });
  try {
    return document.toJS();
  } catch (error) {
    throw createSyntaxError(text, 0, getErrorText(error));
  }
}

function toDependency(name: string, value: z.output<typeof descriptorSchema> | string | null): Dependency {
  if (value === null || typeof value === 'string') {
    return { name, source: 'hosted', constraint: value, hostedUrl: null };
  }
  const { version, sdk, path, git, hosted } = value;
  if (sdk !== undefined) return { name, source: 'sdk', sdk };
  if (path !== undefined) return { name, source: 'path', path };
  if (typeof git === 'string') return { name, source: 'git', url: git, ref: null };
  if (git !== undefined) return { name, source: 'git', ...git };
  const hostedUrl = typeof hosted === 'string' ? hosted : (hosted?.url ?? null);
  return { name, source: 'hosted', constraint: version, hostedUrl };
}

function hasAndroidCode({ androidPackage, platforms }: z.output<typeof pluginSchema>): boolean {
  const android = platforms?.android;
  return Boolean(androidPackage ?? android?.pluginClass) || android?.ffiPlugin === 'true';
}
