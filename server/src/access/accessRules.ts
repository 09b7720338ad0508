import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';

import type { ClubRole } from '../database/schema/index.ts';
import type { Session } from './sessions.repository.ts';

/** The route identifies the resource in a parameter named after it, such as `:flightId`. */
export type ResourceType = 'club' | 'course' | 'event' | 'flight' | 'round';

/**
 * A user's relation to one resource: a role in the club that owns it, or
 * - `player`: plays in the flight, in the round's flight or in the event;
 * - `round_owner`: the round is the user's own, also after leaving the flight;
 * - `event_organiser`: an admin of the event's club, or its organiser while they hold that role.
 */
export type ResourceRole = ClubRole | 'player' | 'round_owner' | 'event_organiser';

/** With `any`, the caller needs no role, and the handler decides from `@CurrentRoles`. */
export type AllowedRoles = readonly ResourceRole[] | 'any';

type AccessRule =
  | { type: 'anonymous' }
  | { type: 'signed_in' }
  | { type: 'roles'; resourceType: ResourceType; roles: AllowedRoles };

export interface AuthorizedRequest extends FastifyRequest<{ Params: Record<string, string> }> {
  session?: Session;
  resourceRoles?: ResourceRole[];
}

export const STAFF_ROLES = ['marshal', 'admin'] as const;

export const DeclareAccessRule = Reflector.createDecorator<AccessRule>();

export function AllowAnonymous(): MethodDecorator {
  return DeclareAccessRule({ type: 'anonymous' });
}

export function AllowSignedIn(): MethodDecorator {
  return applyDecorators(DeclareAccessRule({ type: 'signed_in' }), ApiBearerAuth());
}

export function AllowRoles(resourceType: ResourceType, roles: AllowedRoles): MethodDecorator {
  return applyDecorators(
    DeclareAccessRule({ type: 'roles', resourceType, roles }),
    ApiBearerAuth(),
  );
}

/** The caller's `Session`. */
export const CurrentSession = createParamDecorator(
  (_data: undefined, context) => context.switchToHttp().getRequest<AuthorizedRequest>().session,
);

/** The caller's `ResourceRole` list for the resource that `@AllowRoles` names. */
export const CurrentRoles = createParamDecorator(
  (_data: undefined, context) =>
    context.switchToHttp().getRequest<AuthorizedRequest>().resourceRoles,
);
