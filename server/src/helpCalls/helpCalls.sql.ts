import { MS_PER_MINUTE } from '@fairpace/domain';
import { and, gt, isNotNull, isNull, or, sql } from 'drizzle-orm';

import { helpCalls } from '../database/schema/index.ts';

/** A taken call stays listed for this long, while its marshal is on the way. */
export const TAKEN_CALL_DURATION_MS = 20 * MS_PER_MINUTE;

/** Open, or taken after the parameter `takenSince`. */
export const IS_LISTED_CALL = or(
  isNull(helpCalls.closedAt),
  and(isNotNull(helpCalls.takenByUserId), gt(helpCalls.closedAt, sql.placeholder('takenSince'))),
);
