// SKELETON: the owner replaces this file and keeps these signatures working.

/** Changes or adds the `version` line and leaves every other byte as it is. */
export function setPubspecVersion(text: string, version: string): string {
  throw new Error('SKELETON');
}
