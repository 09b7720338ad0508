import { Body, Controller, Get, Put } from '@nestjs/common';

import { AllowSignedIn, CurrentSession } from '../access/accessRules.ts';
import type { Session } from '../access/sessions.repository.ts';
import { Returns } from '../http/decorators.ts';
import { type Profile, profileSchema, type User, userSchema } from './users.schemas.ts';
import { UsersService } from './users.service.ts';

@Controller('me')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  @AllowSignedIn()
  @Returns(userSchema)
  getCurrentUser(@CurrentSession() session: Session): Promise<User> {
    return this.users.getUser(session.userId);
  }

  @Put('profile')
  @AllowSignedIn()
  @Returns(userSchema)
  updateProfile(
    @CurrentSession() session: Session,
    @Body({ schema: profileSchema }) profile: Profile,
  ): Promise<User> {
    return this.users.updateProfile(session.userId, profile);
  }
}
