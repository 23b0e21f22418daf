import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const credentialsTable = sqliteTable('git_credentials', {
  id: text('id').primaryKey(),
  type: text('type', { enum: ['https_token', 'ssh_key'] }).notNull(),
  /** Lowercase. A token's host includes a port other than 443. An SSH key's is empty when it is for any host. */
  host: text('host').notNull(),
  /** The key in the secure store of a token, or of the passphrase of an SSH key file. */
  secretRef: text('secret_ref').notNull(),
  /** Tokens only. */
  username: text('username'),
  /** SSH keys only. */
  name: text('name'),
  publicKey: text('public_key'),
  fingerprint: text('fingerprint'),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
});
