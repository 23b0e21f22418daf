import type { handoff as source } from '../en/handoff';
import type { Translation } from '../Translation';

export const handoff: Translation<typeof source> = {};
