import type { agent as source } from '../en/agent';
import type { Translation } from '../Translation';

export const agent: Translation<typeof source> = {};
