import type { DeviceServices } from '../device/DeviceServices';
import type { UserContext } from '../userContext';

export class HistoryService {
  constructor(
    readonly context: UserContext,
    readonly device: DeviceServices,
  ) {}
}
