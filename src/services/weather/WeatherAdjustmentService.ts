import type { WeatherService } from './WeatherService';
import type { DeviceServices } from '../device/DeviceServices';
import type { UserContext } from '../userContext';

export class WeatherAdjustmentService {
  constructor(
    readonly context: UserContext,
    readonly weather: WeatherService,
    readonly device: DeviceServices,
  ) {}
}
