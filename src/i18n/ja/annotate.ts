import type { annotate as source } from '../en/annotate';
import type { Translation } from '../Translation';

export const annotate: Translation<typeof source> = {};
