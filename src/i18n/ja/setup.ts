import type { setup as source } from '../en/setup';
import type { Translation } from '../Translation';

export const setup: Translation<typeof source> = {};
