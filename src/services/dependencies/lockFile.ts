export interface LockedPackage {
  name: string;
  version: string;
  /** `hosted`, `git`, `path` or `sdk`. */
  source: string;
  /** `direct main`, `direct dev`, `direct overridden` or `transitive`. */
  dependency: string;
  /** Of a hosted package's registry or a Git package's repository. */
  url: string | null;
  /** The branch or tag that a Git package asks for, and the commit that it resolved to. */
  ref: string | null;
  commit: string | null;
}

/** By package name. */
export type LockFile = Map<string, LockedPackage>;

export interface VersionChange {
  name: string;
  fromVersion: string;
  toVersion: string;
}

const ENTRY_PATTERN = /^ {2}["']?([\w.]+)["']?:\r?\n((?: {4}.*\r?\n?)+)/gm;
const FIELD_PATTERN = /^ +(version|source|dependency|url|ref|resolved-ref): (["']?)(.*)\2\r?$/gm;

/**
 * Reads the fixed layout that pub writes. The Installed list reads every project's lock file, and a general
 * YAML parser takes tens of milliseconds for each.
 */
export function parseLockFile(text: string | null): LockFile {
  const lockFile: LockFile = new Map();
  for (const [, name = '', body = ''] of (text ?? '').matchAll(ENTRY_PATTERN)) {
    const fields: Partial<Record<string, string>> = {};
    for (const [, key = '', , value] of body.matchAll(FIELD_PATTERN)) fields[key] = value;
    const { version = '', source = '', dependency = '', url = null, ref = null } = fields;
    lockFile.set(name, {
      name,
      version,
      source,
      dependency,
      url,
      ref,
      commit: fields['resolved-ref'] ?? null,
    });
  }
  return lockFile;
}

export function listHostedPackages(lockFile: LockFile): LockedPackage[] {
  return [...lockFile.values()].filter(({ source }) => source === 'hosted');
}

/** The packages that are in both files at different versions. */
export function listVersionChanges(before: LockFile, after: LockFile): VersionChange[] {
  return [...before.values()].flatMap(({ name, version: fromVersion }) => {
    const toVersion = after.get(name)?.version ?? fromVersion;
    return toVersion === fromVersion ? [] : [{ name, fromVersion, toVersion }];
  });
}
