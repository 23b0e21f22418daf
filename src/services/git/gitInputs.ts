import { z } from 'zod';

import { hasPassword, parseRemoteUrl, removeUserInfo } from './remoteUrl';

const MAX_NAME_LENGTH = 200;
const MAX_URL_LENGTH = 2000;
export const MAX_COMMIT_MESSAGE_LENGTH = 10_000;

/** The rules of git-check-ref-format(1) for a branch. `@` and `HEAD` would name the current commit. */
const INVALID_REF_NAME = /^(@|HEAD)$|^[-/]|(^|\/)\.|\.lock(\/|$)|[./]$|\.\.|\/\/|@\{|[\s\p{Cc}~^:?*[\\]/u;

/** The schemas below give one of these as the message of an issue. The UI translates it. */
export type GitIssue =
  | 'required'
  | 'tooLong'
  | 'nameFormat'
  | 'nameTaken'
  | 'urlFormat'
  | 'urlHasPassword'
  | 'authorNameFormat'
  | 'emailFormat';

const withIssue = (issue: GitIssue) => ({ error: issue, abort: true });

function createTextSchema(maxLength: number) {
  return z.string().trim().min(1, withIssue('required')).max(maxLength, withIssue('tooLong'));
}

export const refNameSchema = createTextSchema(MAX_NAME_LENGTH).refine(
  (name) => !INVALID_REF_NAME.test(name),
  withIssue('nameFormat'),
);

export function createUnusedNameSchema(takenNames: string[]) {
  return refNameSchema.refine((name) => !takenNames.includes(name), withIssue('nameTaken'));
}

/** Hosting sites offer the whole `git clone <url>` line to copy, so that prefix is accepted too. */
export const remoteUrlSchema = createTextSchema(MAX_URL_LENGTH)
  .overwrite((text) => text.replace(/^git\s+clone\s+/, ''))
  .refine((url) => !hasPassword(url), withIssue('urlHasPassword'))
  .refine((url) => parseRemoteUrl(url) !== null, withIssue('urlFormat'))
  .overwrite(removeUserInfo);

export const remoteSchema = z.object({ name: refNameSchema, url: remoteUrlSchema });

export const identitySchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).regex(/^[^<>\p{Cc}]+$/u, withIssue('authorNameFormat')),
  email: createTextSchema(MAX_NAME_LENGTH).regex(/^[^\s<>@]+@[^\s<>@]+$/, withIssue('emailFormat')),
});

export const commitMessageSchema = createTextSchema(MAX_COMMIT_MESSAGE_LENGTH);

export type Remote = z.infer<typeof remoteSchema>;
export type Identity = z.infer<typeof identitySchema>;
