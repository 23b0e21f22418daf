import compareBuild from 'semver/functions/compare-build';

const IDENTIFIERS = String.raw`[0-9A-Za-z-]+(?:\.[0-9A-Za-z-]+)*`;
const VERSION = String.raw`\d{1,15}\.\d{1,15}\.\d{1,15}(?:-${IDENTIFIERS})?(?:\+${IDENTIFIERS})?`;
const VERSION_PATTERN = new RegExp(`^${VERSION}$`);
const COMPARISON_PATTERN = new RegExp(String.raw`([<>]=?)\s*(${VERSION})`, 'g');
const CONSTRAINT_PATTERN = new RegExp(String.raw`^(?:any|\^?\s*${VERSION}|(?:[<>]=?\s*${VERSION}\s*)+)$`);

export interface AppVersion {
  versionName: string;
  versionCode: number;
}

export function isValidVersion(version: string): boolean {
  return VERSION_PATTERN.test(version);
}

/** What `flutter build` gives Android for pubspec's `version`. */
export function getAppVersion(version: string | null): AppVersion {
  if (version === null || !isValidVersion(version)) return { versionName: '1.0', versionCode: 1 };
  const [versionName = version, build = ''] = version.split('+');
  return { versionName, versionCode: Math.max(1, Number(build.replace(/\D/g, ''))) };
}

/** Unlike SemVer, pub orders by build metadata too. */
export function compareVersions(a: string, b: string): number {
  return compareBuild(a, b, { loose: true });
}

/** Whether `^fromVersion` excludes the higher `toVersion`. Below 1.0.0 the minor number is the breaking one. */
export function isBreakingUpgrade(fromVersion: string, toVersion: string): boolean {
  const [major = 0, minor = 0] = fromVersion.split('.').map(Number);
  const nextBreakingVersion = major === 0 ? `0.${minor + 1}.0-0` : `${major + 1}.0.0-0`;
  return compareVersions(toVersion, nextBreakingVersion) >= 0;
}

/** Pub's syntax, which has no `~`, `||` or partial versions and treats `^0.0.x` differently from npm. */
export function isValidConstraint(constraint: string): boolean {
  return CONSTRAINT_PATTERN.test(constraint.trim());
}

/** A null `constraint` allows every version, and an invalid one allows none. */
export function satisfiesConstraint(version: string, constraint: string | null): boolean {
  const text = constraint?.trim() ?? 'any';
  if (!isValidConstraint(text) || !isValidVersion(version)) return false;
  if (isValidVersion(text)) return compareVersions(version, text) === 0;
  if (text.startsWith('^')) {
    const minimumVersion = text.slice(1).trim();
    return compareVersions(version, minimumVersion) >= 0 && !isBreakingUpgrade(minimumVersion, version);
  }
  return [...text.matchAll(COMPARISON_PATTERN)].every(([, operator = '', bound = '']) => {
    const order = compareVersions(version, bound);
    return order === 0 ? operator.endsWith('=') : order > 0 === operator.startsWith('>');
  });
}

/** The `major.minor` of an SDK constraint's lower bound, which selects the Dart language version. */
export function getLanguageVersion(sdkConstraint: string | null): string | null {
  return /(?:^|\^|>=?)\s*(\d+\.\d+)\./.exec(sdkConstraint ?? '')?.[1] ?? null;
}
