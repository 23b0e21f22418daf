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

/** keytool lowercases aliases. */
export function isAliasTaken(alias: string, existingAliases: string[]): boolean {
  return existingAliases.includes(alias.toLowerCase());
}

/** The same rules for the text of the form's fields, with the repeated password. */
export function createKeyFormSchema(existingAliases: string[]) {
  const { alias, validYears } = keyRequestSchema.shape;
  return keyRequestSchema
    .extend({
      alias: alias.refine((value) => !isAliasTaken(value, existingAliases), 'aliasTaken'),
      validYears: z.string().transform(Number).pipe(validYears),
      passwordConfirmation: z.string(),
    })
    .refine(({ password, passwordConfirmation }) => password === passwordConfirmation, {
      path: ['passwordConfirmation'],
      error: 'passwordMismatch',
      // By default a refinement is skipped while another field is invalid.
      when: () => true,
    });
}
