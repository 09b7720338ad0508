import type { Timestamp } from '@fairpace/domain';
import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column whose TypeScript value is a `Timestamp`, as in the domain and the API. */
export const instant = customType<{ data: Timestamp; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  toDriver: (timestamp) => new Date(timestamp).toISOString(),
  fromDriver: (text) => Date.parse(text),
});

export const NOW = sql`now()`;

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
