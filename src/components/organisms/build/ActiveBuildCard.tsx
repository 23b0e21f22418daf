// SKELETON: the owner replaces this file and keeps these signatures working.

/** The running build, on Projects. Renders nothing when there is none. */
export function ActiveBuildCard() {
  return null;
}
