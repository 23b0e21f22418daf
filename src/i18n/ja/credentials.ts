import type { credentials as source } from '../en/credentials';
import type { Translation } from '../Translation';

export const credentials: Translation<typeof source> = {};
