// SKELETON: the owner replaces this file and keeps these signatures working.

/** The Git credentials part of the Keys tab, with its own add buttons and empty state. It does not scroll by itself. */
export function CredentialList() {
  return null;
}
