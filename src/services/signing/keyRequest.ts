import { z } from 'zod';

export const DEFAULT_VALID_YEARS = 25;

/** Each message is a key under `signing:validation`. */
export const keyRequestSchema = z.object({
  // jarsigner takes the alias as a positional argument, so it must not start with a hyphen.
  alias: z
    .string()
    .trim()
    .min(1, 'aliasRequired')
    .max(64, 'tooLong')
    .regex(/^[A-Za-z0-9][\w.-]*$/, 'aliasCharacters'),
  // A PKCS12 keystore accepts only printable ASCII.
  password: z
    .string()
    .regex(/^[ -~]*$/, 'passwordNotAscii')
    .min(6, 'passwordTooShort')
    .max(128, 'passwordTooLong'),
  validYears: z.int('validYearsRange').min(1, 'validYearsRange').max(100, 'validYearsRange'),
  // X.509 limits a common name to 64 characters.
  certCN: z.string().trim().min(1, 'nameRequired').max(64, 'tooLong'),
});

export type KeyRequest = z.infer<typeof keyRequestSchema>;

/** The same rules for the text of the form's fields, with the repeated password. */
export const keyFormSchema = keyRequestSchema
  .extend({
    validYears: z.string().transform(Number).pipe(keyRequestSchema.shape.validYears),
    passwordConfirmation: z.string(),
  })
  .refine(({ password, passwordConfirmation }) => password === passwordConfirmation, {
    path: ['passwordConfirmation'],
    error: 'passwordMismatch',
    when: () => true,
  });
