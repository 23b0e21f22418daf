import type { en } from '@/i18n/en';

export type ErrorParameters = Record<string, string | number>;

/**
 * A failure that the user can act on. `message` is for developers; the UI shows the translation
 * `<namespace>:errors.<code>` with `parameters`, formatting those whose names end in `Bytes` as sizes.
 */
export class AppError<Code extends string = string> extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly namespace: keyof typeof en,
    readonly code: Code,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
  }
}

export type CommonErrorCode =
  'offline' | 'insufficientStorage' | 'cancelled' | 'timeout' | 'toolUnavailable' | 'outputTooLarge';

export class CommonError extends AppError<CommonErrorCode> {
  constructor(code: CommonErrorCode, message: string, parameters?: ErrorParameters) {
    super('common', code, message, parameters);
  }
}

export function getErrorText(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
