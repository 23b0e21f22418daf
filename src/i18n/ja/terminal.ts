import type { terminal as source } from '../en/terminal';
import type { Translation } from '../Translation';

export const terminal: Translation<typeof source> = {};
