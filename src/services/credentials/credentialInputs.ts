import { z } from 'zod';

export const MAX_PRIVATE_KEY_LENGTH = 20_000;
const MAX_TOKEN_LENGTH = 4000;
const MAX_NAME_LENGTH = 100;

/** The schemas below give one of these as the message of an issue. The UI translates it. */
export type CredentialIssue = 'required' | 'tooLong' | 'singleLine' | 'hostFormat' | 'sshAddressFormat';

const withIssue = (issue: CredentialIssue) => ({ error: issue, abort: true });

export const HOST_NAME_PATTERN = String.raw`(?:[a-z0-9_][a-z0-9_.-]*|\[[0-9a-f:]+\])`;
const HOST_WITH_PORT = new RegExp(`^${HOST_NAME_PATTERN}(:\\d{1,5})?$`);
const SSH_ADDRESS = new RegExp(`^\\w[\\w.-]*@${HOST_NAME_PATTERN}(:\\d{1,5})?$`, 'i');

function createLineSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, withIssue('required'))
    .max(maxLength, withIssue('tooLong'))
    .regex(/^\P{Cc}*$/u, withIssue('singleLine'));
}

/** Users paste addresses too, so the scheme, user and path are dropped. */
function extractHost(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/^(https|ssh):\/\//, '')
    .replace(/\/.*$/, '')
    .replace(/^.*@/, '');
}

export const tokenInputSchema = z.object({
  host: z
    .string()
    .overwrite((text) => extractHost(text).replace(/:443$/, ''))
    .min(1, withIssue('required'))
    .regex(HOST_WITH_PORT, withIssue('hostFormat')),
  username: createLineSchema(MAX_NAME_LENGTH),
  token: createLineSchema(MAX_TOKEN_LENGTH),
});

/** An empty `token` keeps the stored one. */
export const tokenChangesSchema = tokenInputSchema.extend({
  token: z.string().refine((token) => token === '' || tokenInputSchema.shape.token.safeParse(token).success, {
    error: 'singleLine' satisfies CredentialIssue,
  }),
});

export const sshKeyInputSchema = z.object({
  name: createLineSchema(MAX_NAME_LENGTH),
  host: z
    .string()
    .overwrite((text) => extractHost(text).replace(/:\d+$/, ''))
    .refine((host) => host === '' || HOST_WITH_PORT.test(host), withIssue('hostFormat')),
});

export const sshKeyImportSchema = sshKeyInputSchema.extend({
  privateKey: z
    .string()
    .trim()
    .min(1, withIssue('required'))
    .max(MAX_PRIVATE_KEY_LENGTH, withIssue('tooLong')),
  passphrase: z.string().regex(/^[^\r\n]*$/, withIssue('singleLine')),
});

/** `user@host` or `user@host:port`. */
export const sshAddressSchema = z.string().trim().regex(SSH_ADDRESS, withIssue('sshAddressFormat'));

export type TokenInput = z.infer<typeof tokenInputSchema>;
export type SshKeyInput = z.infer<typeof sshKeyInputSchema>;
export type SshKeyImport = z.infer<typeof sshKeyImportSchema>;
