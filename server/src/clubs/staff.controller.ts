import { Body, Controller, Delete, Get, Param, Post } from '@nestjs/common';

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
    return this.clubs.removeRoles({
      clubId,
      userId,
      roles: [role],
      requestedByUserId: session.userId,
    });
  }

  @Post('invitations')
  @AllowRoles('club', ['admin'])
  @Returns(invitationSchema)
  sendInvitation(
    @IdParam('clubId') clubId: string,
    @Body({ schema: invitationRequestSchema }) request: InvitationRequest,
  ): Promise<Invitation> {
    return this.invitations.sendInvitation(clubId, request);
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
