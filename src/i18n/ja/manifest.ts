import type { manifest as source } from '../en/manifest';
import type { Translation } from '../Translation';

export const manifest: Translation<typeof source> = {};
