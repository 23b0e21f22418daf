import type { preview as source } from '../en/preview';
import type { Translation } from '../Translation';

export const preview: Translation<typeof source> = {};
