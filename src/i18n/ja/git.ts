import type { git as source } from '../en/git';
import type { Translation } from '../Translation';

export const git: Translation<typeof source> = {};
