// SKELETON: the owner replaces this file and keeps these signatures working.

type Props = { projectId: string };

/** The status of a project's latest build, on its card. */
export function LastBuildBadge(props: Props) {
  return null;
}
