export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/fairpace_dev';

/** The URL of another database on the same PostgreSQL server. */
export function replaceDatabaseName(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}
