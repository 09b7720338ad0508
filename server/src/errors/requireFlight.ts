import { ApiError } from './apiError.ts';

export function requireFlight<Row>(row: Row | undefined, flightId: string): Row {
  if (row === undefined) throw new ApiError('not_found', `No flight has id ${flightId}`);
  return row;
}
