import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';

import { JsonLogger } from './jsonLogger.ts';

function captureErrorLog(error) {
  const write = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  onTestFinished(() => write.mockRestore());
  new JsonLogger('error').error(error);
  return write.mock.lastCall[0];
}

const QUERY_ERROR = new DrizzleQueryError('select $1', ['alex@example.com'], new Error('timeout'));

it('logs the cause of a failed query as JSON', () => {
  expect(JSON.parse(captureErrorLog(QUERY_ERROR)).message).toContain('Query failed: timeout');
});

it("omits a failed query's parameters", () => {
  expect(captureErrorLog(QUERY_ERROR)).not.toContain('alex@example.com');
});
