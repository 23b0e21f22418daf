import type { build as source } from '../en/build';
import type { Translation } from '../Translation';

export const build: Translation<typeof source> = {};
