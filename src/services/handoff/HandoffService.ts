// SKELETON: the owner replaces this file and keeps these signatures working.
import type { CoreServices } from '../core/CoreServices';

interface Dependencies extends CoreServices {}

export class HandoffService {
  constructor(readonly dependencies: Dependencies) {}
}
