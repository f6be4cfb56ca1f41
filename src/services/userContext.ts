import { getProfileId } from '../domain/recordIds';
import type { Adapters } from '../ports/Adapters';
import { LocalValueRepository } from '../repositories/LocalValueRepository';
import { RecordRepository } from '../repositories/RecordRepository';
import { getUserKeyPrefix } from '../repositories/storageKeys';
import { UserDatabase } from '../repositories/UserDatabase';

/** What every service of a signed-in user is constructed with. */
export interface UserContext extends Adapters {
  /** The Firebase Authentication uid. */
  uid: string;
  /** The id of the user's profile record. */
  userId: string;
  database: UserDatabase;
  records: RecordRepository;
  localValues: LocalValueRepository;
}

export function createUserContext(adapters: Adapters, uid: string): UserContext {
  const database = new UserDatabase(adapters, uid);
  return {
    ...adapters,
    uid,
    userId: getProfileId(uid),
    database,
    records: new RecordRepository(database, adapters.clock),
    localValues: new LocalValueRepository(database.storage, getUserKeyPrefix(uid)),
  };
}
