import { Injectable } from '@nestjs/common';

import { ApiError } from '../errors/apiError.ts';
import { AccessRepository, type Resource } from './access.repository.ts';
import type { AllowedRoles, ResourceRole } from './accessRules.ts';
import type { ResourceRelations } from './relations.sql.ts';
import { type Session, SessionsRepository } from './sessions.repository.ts';
import { hashToken } from './tokens.ts';

function listRoles(userId: string, relations: ResourceRelations): ResourceRole[] {
  const roles: ResourceRole[] = [...relations.clubRoles];
  const isOwnEvent = roles.includes('organiser') && relations.organiserId === userId;
  if (isOwnEvent || (roles.includes('admin') && relations.organiserId))
    roles.push('event_organiser');
  if (relations.isPlayer) roles.push('player');
  if (relations.roundOwnerId === userId) roles.push('round_owner');
  return roles;
}

/** Returns all of the user's roles for `resource`. Throws unless one is in `allowedRoles`. */
function requireAllowedRole(
  userId: string,
  resource: Resource,
  relations: ResourceRelations | null,
  allowedRoles: AllowedRoles,
): ResourceRole[] {
  if (!relations) throw new ApiError('not_found', `No ${resource.type} has id ${resource.id}`);
  const roles = listRoles(userId, relations);
  if (allowedRoles !== 'any' && !allowedRoles.some((role) => roles.includes(role))) {
    throw new ApiError(
      'forbidden',
      `Access to ${resource.type} ${resource.id} requires one of the roles: ${allowedRoles.join(', ')}`,
    );
  }
  return roles;
}

@Injectable()
export class AccessService {
  constructor(
    private readonly repository: AccessRepository,
    private readonly sessions: SessionsRepository,
  ) {}

  authenticateToken(token: unknown): Promise<Session> {
    return this.requireSession(token, (tokenHash) => this.sessions.findSession(tokenHash));
  }

  /** `authenticateToken` and `requireRole` in one query. */
  async authorizeToken(
    token: unknown,
    resource: Resource,
    allowedRoles: AllowedRoles,
  ): Promise<{ session: Session; roles: ResourceRole[] }> {
    const { session, relations } = await this.requireSession(token, (tokenHash) =>
      this.repository.findCaller(tokenHash, resource),
    );
    return {
      session,
      roles: requireAllowedRole(session.userId, resource, relations, allowedRoles),
    };
  }

  async requireRole(userId: string, resource: Resource, allowedRoles: AllowedRoles): Promise<void> {
    const relations = await this.repository.findRelations(userId, resource);
    requireAllowedRole(userId, resource, relations, allowedRoles);
  }

  private async requireSession<Result>(
    token: unknown,
    findSession: (tokenHash: string) => Promise<Result | undefined>,
  ): Promise<Result> {
    const tokenHash = typeof token === 'string' ? hashToken(token) : undefined;
    const result = tokenHash && (await findSession(tokenHash));
    if (result) return result;

    const reason = tokenHash && (await this.sessions.findEndReason(tokenHash));
    throw new ApiError(
      'unauthenticated',
      'The bearer token is missing, unknown or expired',
      reason ? { reason } : {},
    );
  }
}
