import type { workspace as source } from '../en/workspace';
import type { Translation } from '../Translation';

export const workspace: Translation<typeof source> = {};
