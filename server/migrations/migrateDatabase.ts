import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from '../database';
import { createTables } from './001-createTables';

const MIGRATIONS: Record<string, Migration> = {
  '001-createTables': { up: createTables },
};

/** Kysely holds an advisory lock while it migrates, so several instances can start at once. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
