import { Body, Controller, Delete, Get, Param, Post, Put } from '@nestjs/common';

import { AllowRoles, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import type { ClubRole } from '../database/schema/index.ts';
import { IdParam, Returns, ReturnsNoContent } from '../http/decorators.ts';
import { clubRoleSchema } from '../users/users.schemas.ts';
import {
  type ClubStaff,
  clubStaffSchema,
  type Invitation,
  type InvitationRequest,
  invitationRequestSchema,
  invitationSchema,
  type RoleRequest,
  roleRequestSchema,
} from './clubs.schemas.ts';
import { ClubsService } from './clubs.service.ts';
import { InvitationsService } from './invitations.service.ts';

@Controller('clubs/:clubId')
export class StaffController {
  constructor(
    private readonly clubs: ClubsService,
    private readonly invitations: InvitationsService,
  ) {}

  @Get('staff')
  @AllowRoles('club', ['admin'])
  @Returns(clubStaffSchema)
  getStaff(@IdParam('clubId') clubId: string): Promise<ClubStaff> {
    return this.clubs.getStaff(clubId);
  }

  @Delete('staff/:userId/roles/:role')
  @AllowRoles('club', ['admin'])
  @ReturnsNoContent()
  removeStaffRole(
    @CurrentSession() session: Session,
    @IdParam('clubId') clubId: string,
    @IdParam('userId') userId: string,
    @Param('role', { schema: clubRoleSchema }) role: ClubRole,
  ): Promise<void> {
    return this.clubs.removeRoles({ clubId, userId, requestedByUserId: session.userId }, [role]);
  }

  @Put('staff/:userId/role')
  @AllowRoles('club', ['admin'])
  @ReturnsNoContent()
  changeStaffRole(
    @CurrentSession() session: Session,
    @IdParam('clubId') clubId: string,
    @IdParam('userId') userId: string,
    @Body({ schema: roleRequestSchema }) { role }: RoleRequest,
  ): Promise<void> {
    return this.clubs.changeRole({ clubId, userId, requestedByUserId: session.userId }, role);
  }

  @Post('invitations')
  @AllowRoles('club', ['admin'])
  @Returns(invitationSchema)
  sendInvitation(
    @CurrentSession() session: Session,
    @IdParam('clubId') clubId: string,
    @Body({ schema: invitationRequestSchema }) request: InvitationRequest,
  ): Promise<Invitation> {
    return this.invitations.sendInvitation(clubId, request, session.userId);
  }

  @Delete('invitations/:invitationId')
  @AllowRoles('club', ['admin'])
  @ReturnsNoContent()
  revokeInvitation(
    @IdParam('clubId') clubId: string,
    @IdParam('invitationId') invitationId: string,
  ): Promise<void> {
    return this.invitations.revokeInvitation(clubId, invitationId);
  }
}
