import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { ApiError } from '../errors/apiError.ts';
import { idSchema } from '../http/schemas.ts';
import { AccessRepository } from './access.repository.ts';
import { AccessService } from './access.service.ts';
import { type AuthorizedRequest, DeclareAccessRule } from './accessRules.ts';
import { GUEST_SCOPES } from './guestAccess.ts';

const BEARER_PATTERN = /^Bearer (.+)$/i;

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly access: AccessService,
    private readonly repository: AccessRepository,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const handler = context.getHandler();
    const rule = this.reflector.get(DeclareAccessRule, handler);
    if (!rule)
      throw new ApiError('forbidden', `Route handler ${handler.name} declares no access rule`);
    if (rule.type === 'anonymous') return true;

    const request = context.switchToHttp().getRequest<AuthorizedRequest>();
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (rule.type === 'signed_in') {
      request.session = await this.access.authenticateToken(token);
      if (request.session.isGuest)
        await this.requireGuestScope(request.session.userId, handler.name, request.params.courseId);
      return true;
    }

    const parameterName = `${rule.resourceType}Id`;
    const { data: id } = idSchema.safeParse(request.params[parameterName]);
    if (!id) {
      await this.access.authenticateToken(token);
      throw new ApiError(
        'not_found',
        `${parameterName} "${request.params[parameterName]}" is not a UUID`,
      );
    }
    const resource = { type: rule.resourceType, id };
    const { session, roles } = await this.access.authorizeToken(token, resource, rule.roles);
    request.session = session;
    request.resourceRoles = roles;
    return true;
  }

  private async requireGuestScope(
    userId: string,
    operationId: string,
    courseId: string | undefined,
  ): Promise<void> {
    const scope = GUEST_SCOPES[operationId];
    if (scope === 'any') return;
    const ownCourseIds = scope ? await this.repository.listPlayedCourseIds(userId) : [];
    if (!ownCourseIds.some((id) => id === courseId))
      throw new ApiError('forbidden', `A guest session cannot call ${operationId}`);
  }
}
