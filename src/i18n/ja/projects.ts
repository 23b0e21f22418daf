import type { projects as source } from '../en/projects';
import type { Translation } from '../Translation';

export const projects: Translation<typeof source> = {};
