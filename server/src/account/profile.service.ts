import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { ProfileChange } from '../../../shared/api/account';
import { SignedOutException } from '../auth/signed-out.exception';
import { User } from '../users/entities/user.entity';
import { lockUser } from '../users/lockUser';
import { toProfile } from '../users/profile';

@Injectable()
export class ProfileService {
  constructor(private readonly database: DataSource) {}

  change(caller: User, change: ProfileChange) {
    return this.database.transaction(async manager => {
      const user = await lockUser(manager, caller);
      if (!user) {
        throw new SignedOutException();
      }
      return toProfile(
        await manager.save(manager.merge<User>(User, user, change)),
      );
    });
  }
}
