// SKELETON: the owner replaces this file and keeps these signatures working.
import type { CoreServices } from '../core/CoreServices';
import type { PreviewService } from '../preview/PreviewService';

interface Dependencies extends CoreServices {
  preview: PreviewService;
}

export class AnnotationService {
  constructor(readonly dependencies: Dependencies) {}
}
