// Usage: npm run db:generate -- <migration name>
// Runs drizzle-kit, then collects its SQL files into JSON, which the app can import.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = 'src/services/database/migrations';
const migrationName = process.argv[2];
if (migrationName === undefined) throw new Error('Usage: npm run db:generate -- <migration name>');

execFileSync(
  'npx',
  [
    'drizzle-kit',
    'generate',
    '--dialect=sqlite',
    '--schema=src/services/*/schema.ts',
    `--out=${migrationsDirectory}`,
    `--name=${migrationName}`,
  ],
  { stdio: 'inherit' },
);

const statements = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationsDirectory}/statements.json`, `${JSON.stringify(statements, null, 2)}\n`);
