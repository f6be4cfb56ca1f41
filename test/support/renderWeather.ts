import { FakePhone } from '../fakes/FakePhone';
import { PRESSURE_DROP_READING } from '../fakes/FakeWeatherSource';

import { renderPairedApp } from './renderApp';
import type { SeedOptions } from './seedPhone';

/** Opens Home, connected and with ZIP code 55401, during a pressure drop of 8 hPa. */
export function renderAppInPressureDrop(settings?: SeedOptions['settings']) {
  const phone = new FakePhone();
  phone.weatherSource.reading = PRESSURE_DROP_READING;
  return renderPairedApp({ profile: { zipCode: '55401' }, settings }, phone);
}
