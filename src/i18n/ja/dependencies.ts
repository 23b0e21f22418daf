import type { dependencies as source } from '../en/dependencies';
import type { Translation } from '../Translation';

export const dependencies: Translation<typeof source> = {};
