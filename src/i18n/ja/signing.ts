import type { signing as source } from '../en/signing';
import type { Translation } from '../Translation';

export const signing: Translation<typeof source> = {};
