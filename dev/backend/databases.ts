import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/dashcam';
const CONNECTION_TIMEOUT_MS = 5_000;
const UNKNOWN_DATABASE_ERROR_CODE = '3D000';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_ERROR_CODE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}

export type TemporaryDatabase = { databaseUrl: string; dropDatabase: () => Promise<void> };

/** Creates an empty database with a random name on the server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = getDevelopmentDatabaseUrl();
  const databaseName = `dashcam_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(serverUrl, `CREATE DATABASE ${databaseName}`);
  return {
    databaseUrl: replaceDatabaseName(serverUrl, databaseName),
    async dropDatabase() {
      // `WITH (FORCE)` would need the privilege to terminate an autovacuum worker.
      await runMaintenanceStatement(
        serverUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = '${databaseName}' AND usename = current_user`,
      );
      await runMaintenanceStatement(serverUrl, `DROP DATABASE IF EXISTS ${databaseName}`);
    },
  };
}
