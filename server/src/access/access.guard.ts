import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { ApiError } from '../errors/apiError.ts';
import { idSchema } from '../http/schemas.ts';
import { AccessService } from './access.service.ts';
import { type AuthorizedRequest, DeclareAccessRule } from './accessRules.ts';

const BEARER_PATTERN = /^Bearer (.+)$/i;

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly access: AccessService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const handler = context.getHandler();
    const rule = this.reflector.get(DeclareAccessRule, handler);
    if (!rule)
      throw new ApiError('forbidden', `Route handler ${handler.name} declares no access rule`);
    if (rule.type === 'anonymous') return true;

    const request = context.switchToHttp().getRequest<AuthorizedRequest>();
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    request.session = await this.access.authenticateToken(token);
    if (rule.type === 'signed_in') return true;

    const parameterName = `${rule.resourceType}Id`;
    const { data: id } = idSchema.safeParse(request.params[parameterName]);
    if (!id)
      throw new ApiError(
        'not_found',
        `${parameterName} "${request.params[parameterName]}" is not a UUID`,
      );
    request.resourceRoles = await this.access.requireRole(
      request.session.userId,
      { type: rule.resourceType, id },
      rule.roles,
    );
    return true;
  }
}
