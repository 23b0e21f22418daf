import { z } from 'zod';

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
const sizesSchema = z.object({ sizeBytes: z.int().positive(), unpackedBytes: z.int().positive() });

/** A zip file at an official address. `version` is the hash of the Flutter engine that it belongs to. */
const archiveComponentSchema = z.object({
  id: z.enum(['debugEngine', 'webPreview']),
  name: z.string(),
  kind: z.literal('archive'),
  version: z.string(),
  url: z.url(),
  lock: sizesSchema.extend({ sha256: sha256Schema }).nullable(),
});

const pinnedPackageSchema = z.object({ name: z.string(), version: z.string(), sha256: sha256Schema });

/** Exact versions of pub packages. The lock also has their transitive dependencies. */
const packagesComponentSchema = z.object({
  id: z.enum(['commonPlugins', 'codeGeneration']),
  name: z.string(),
  kind: z.literal('packages'),
  version: z.string(),
  dependencies: z.record(z.string(), z.string()),
  lock: sizesSchema.extend({ packages: z.array(pinnedPackageSchema) }).nullable(),
});

const catalogSchema = z.array(
  z.discriminatedUnion('kind', [archiveComponentSchema, packagesComponentSchema]),
);

export type ArchiveComponent = z.infer<typeof archiveComponentSchema>;
export type PackagesComponent = z.infer<typeof packagesComponentSchema>;
export type PinnedPackage = z.infer<typeof pinnedPackageSchema>;
/** `lock` is null until `npm run components:lock` has measured the component. It cannot be installed before. */
export type Component = ArchiveComponent | PackagesComponent;
export type ComponentId = Component['id'];

export type Locked<Source extends Component> = Source & { lock: NonNullable<Source['lock']> };
export type LockedComponent = Locked<ArchiveComponent> | Locked<PackagesComponent>;

/** Validates the content of `assets/components.json`. */
export function parseCatalog(json: unknown): Component[] {
  return catalogSchema.parse(json);
}

export function isLocked(component: Component): component is LockedComponent {
  return component.lock !== null;
}

export function listPinnedPackages(component: Component): PinnedPackage[] {
  return component.kind === 'packages' ? (component.lock?.packages ?? []) : [];
}

type PackageVersion = Pick<PinnedPackage, 'name' | 'version'>;

export function includesPackage(packages: PackageVersion[], { name, version }: PackageVersion): boolean {
  return packages.some((other) => other.name === name && other.version === version);
}
