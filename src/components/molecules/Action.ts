import type { ComponentProps } from 'react';

import type { Button } from '@/components/atoms/Button';

/** Describes a button whose size and position the receiving component decides. */
export type Action = Omit<ComponentProps<typeof Button>, 'size' | 'style'>;
