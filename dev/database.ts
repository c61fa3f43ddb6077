import { describeStartupError } from "@remada/server/database/error-code";
import { Client, escapeIdentifier, type QueryResult } from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/postgres";
const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

async function queryServer(text: string, values?: string[]): Promise<QueryResult> {
  const client = new Client({ connectionString: serverUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(
      `PostgreSQL is unreachable or refused the request: ${describeStartupError(error)}\n` +
        "Set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres, with a user that can create databases.",
    );
  } finally {
    await client.end();
  }
}

/** Creates the database `name` on the DATABASE_URL server if it is missing, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await queryServer("select from pg_database where datname = $1", [name]);
  if (rowCount === 0) {
    await queryServer(
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.toString();
}

export async function dropDatabase(name: string): Promise<void> {
  await queryServer(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}
