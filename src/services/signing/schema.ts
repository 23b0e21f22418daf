import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const signingKeysTable = sqliteTable('signing_keys', {
  /** Also names the keystore file. */
  id: text('id').primaryKey(),
  alias: text('alias').notNull(),
  /** The secure store entry that holds the keystore password and the key password. */
  passwordRef: text('password_ref').notNull(),
  storeType: text('store_type').notNull(),
  certCN: text('cert_cn').notNull(),
  /** Both fingerprints are uppercase hexadecimal with colons, as keytool prints them. */
  sha256: text('sha256').notNull(),
  sha1: text('sha1').notNull(),
  algorithm: text('algorithm').notNull(),
  validFrom: integer('valid_from', { mode: 'timestamp_ms' }).notNull(),
  validUntil: integer('valid_until', { mode: 'timestamp_ms' }).notNull(),
  origin: text('origin', { enum: ['created', 'imported'] }).notNull(),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  exportedAt: integer('exported_at', { mode: 'timestamp_ms' }),
  /** False while the key is being added or deleted. Start-up purges such a row with its file and passwords. */
  isComplete: integer('is_complete', { mode: 'boolean' }).notNull(),
});
