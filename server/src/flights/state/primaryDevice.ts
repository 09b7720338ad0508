import type { Timestamp } from '@fairpace/domain';

import type { Session } from '../../access/sessions.repository.ts';
import type { PrimaryDevice } from '../../database/schema/index.ts';
import type { DeviceRole } from '../schemas/flights.schemas.ts';

export function createPrimaryDevice(session: Session, now: Timestamp): PrimaryDevice {
  return { sessionId: session.id, userId: session.userId, assignedAt: now, lastUploadAt: now };
}

export function getDeviceRole(primaryDevice: PrimaryDevice | null, session: Session): DeviceRole {
  return primaryDevice?.sessionId === session.id ? 'primary' : 'standby';
}

export function releaseUserDevice(
  primaryDevice: PrimaryDevice | null,
  userId: string,
): PrimaryDevice | null {
  return primaryDevice?.userId === userId ? null : primaryDevice;
}
