import type { editor as source } from '../en/editor';
import type { Translation } from '../Translation';

export const editor: Translation<typeof source> = {};
