import type { UserContext } from '../userContext';

export class CheckInService {
  constructor(readonly context: UserContext) {}
}
