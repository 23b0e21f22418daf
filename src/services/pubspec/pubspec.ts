// SKELETON: the owner replaces this file and keeps these signatures working.
import { parse } from 'yaml';

export interface Pubspec {
  name: string;
  /** Flutter's own rules for a missing or odd version. */
  versionName: string;
  versionCode: number;
  /** The `version` field as written. */
  version: string | null;
  sdkConstraint: string | null;
  defaultFlavor: string | null;
  dependencies: { name: string }[];
  devDependencies: { name: string }[];
}

/** Throws a PubspecError (an AppError whose parameters have `lineNumber`) for invalid YAML or a missing name. */
export function parsePubspec(text: string): Pubspec {
  const document = parse(text);
  const [versionName, versionCode] = String(document.version ?? '1.0').split('+');
  const list = (map: object | undefined) => Object.keys(map ?? {}).map((name) => ({ name }));
  return {
    name: document.name,
    versionName: versionName!,
    versionCode: Number(versionCode ?? 1),
    version: document.version ?? null,
    sdkConstraint: document.environment?.sdk ?? null,
    defaultFlavor: document.flutter?.['default-flavor'] ?? null,
    dependencies: list(document.dependencies),
    devDependencies: list(document.dev_dependencies),
  };
}
