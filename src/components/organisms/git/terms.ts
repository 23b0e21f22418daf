import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileDiff from 'lucide-react-native/icons/file-diff';
import FolderGit2 from 'lucide-react-native/icons/folder-git-2';
import GitBranchPlus from 'lucide-react-native/icons/git-branch-plus';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import GitMerge from 'lucide-react-native/icons/git-merge';
import List from 'lucide-react-native/icons/list';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';

import type { git } from '@/i18n/en/git';

export type Term = keyof typeof git.terms;

export const termIcons: Record<Term, LucideIcon> = {
  initialize: FolderGit2,
  stage: Plus,
  unstage: Minus,
  discard: Undo2,
  diff: FileDiff,
  commit: GitCommitHorizontal,
  identity: UserRound,
  history: List,
  createBranch: GitBranchPlus,
  switchBranch: ArrowLeftRight,
  deleteBranch: Trash,
  merge: GitMerge,
  conflict: TriangleAlert,
  markResolved: Check,
  takeSide: FileCheck,
  continueOperation: GitMerge,
  abortOperation: Undo2,
  addRemote: Cloud,
  editRemote: Pencil,
  removeRemote: Trash,
  fetch: RefreshCw,
  pull: ArrowDown,
  push: ArrowUp,
  clone: CloudDownload,
};
