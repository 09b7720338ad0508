import { Injectable } from '@nestjs/common';

import { ApiError } from '../errors/apiError.ts';
import { UsersRepository } from './users.repository.ts';
import type { Profile, User } from './users.schemas.ts';

@Injectable()
export class UsersService {
  constructor(private readonly repository: UsersRepository) {}

  async getUser(userId: string): Promise<User> {
    const row = await this.repository.getUser(userId);
    if (row.deletionRequestedAt !== null)
      throw new ApiError('unauthenticated', `User ${userId} is deleted`);
    return {
      id: row.id,
      email: row.email,
      isGuest: row.guestFlightId !== null,
      displayName: row.displayName,
      handicap: row.handicap,
      gender: row.gender,
      isEmailVerified: row.emailVerifiedAt !== null,
      hasPassword: row.passwordHash !== null,
      clubs: await this.repository.listUserClubs(userId),
      createdAt: row.createdAt,
    };
  }

  async updateProfile(userId: string, profile: Profile): Promise<User> {
    await this.repository.updateUser(userId, profile);
    return this.getUser(userId);
  }
}
