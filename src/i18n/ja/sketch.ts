import type { sketch as source } from '../en/sketch';
import type { Translation } from '../Translation';

export const sketch: Translation<typeof source> = {};
