import { setFlags } from '@/api/generated';

import type { StaffOperation } from './operations';
import type { RoundStore } from './roundStore';

export async function sendStaffOperation(
  store: RoundStore,
  operation: StaffOperation,
): Promise<void> {
  const { courseId, date, holeNumber, point } = operation;
  const { data } = await setFlags({
    path: { courseId },
    query: { date },
    body: { flags: [{ holeNumber, point }] },
  });
  store.setState({ savedFlags: { ...data, courseId } });
}
