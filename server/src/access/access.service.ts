import { Injectable } from '@nestjs/common';

import { ApiError } from '../errors/apiError.ts';
import { AccessRepository, type Resource, type ResourceRelations } from './access.repository.ts';
import type { ResourceRole } from './accessRules.ts';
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

@Injectable()
export class AccessService {
  constructor(
    private readonly repository: AccessRepository,
    private readonly sessions: SessionsRepository,
  ) {}

  async authenticateToken(token: unknown): Promise<Session> {
    const tokenHash = typeof token === 'string' ? hashToken(token) : undefined;
    const session = tokenHash && (await this.sessions.findSession(tokenHash));
    if (session) return session;

    const reason = tokenHash && (await this.sessions.findEndReason(tokenHash));
    throw new ApiError(
      'unauthenticated',
      'The bearer token is missing, unknown or expired',
      reason ? { reason } : {},
    );
  }

  /** Returns all of the user's roles for `resource`. Throws unless one is in `allowedRoles`. */
  async requireRole(
    userId: string,
    resource: Resource,
    allowedRoles: readonly ResourceRole[],
  ): Promise<ResourceRole[]> {
    const relations = await this.repository.findRelations(userId, resource);
    if (!relations) throw new ApiError('not_found', `No ${resource.type} has id ${resource.id}`);

    const roles = listRoles(userId, relations);
    if (!allowedRoles.some((role) => roles.includes(role))) {
      throw new ApiError(
        'forbidden',
        `Access to ${resource.type} ${resource.id} requires one of the roles: ${allowedRoles.join(', ')}`,
      );
    }
    return roles;
  }
}
