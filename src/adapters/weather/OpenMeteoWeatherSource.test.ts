import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { OpenMeteoWeatherSource } from './OpenMeteoWeatherSource';

const HOUR_START_SEC = Date.parse('2027-01-07T14:00:00Z') / 1000;
const STALL_TIMEOUT_MS = 200;

let baseUrl: string;
let requestUrl: URL;
let sendResponse: (response: ServerResponse) => void;

const server = createServer((request, response) => {
  requestUrl = new URL(request.url ?? '', baseUrl);
  sendResponse(response);
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

/** Hourly pressure falls from 1024.4 to 1018.4 hPa. `current` is on a quarter hour. */
function buildForecast(currentOverrides: Record<string, number | null | undefined> = {}) {
  return {
    utc_offset_seconds: 0,
    current: {
      time: HOUR_START_SEC + 900,
      interval: 900,
      temperature_2m: -2.3,
      relative_humidity_2m: 84,
      pressure_msl: 1018.2,
      ...currentOverrides,
    },
    hourly: {
      time: Array.from({ length: 25 }, (_, index) => HOUR_START_SEC + (index - 24) * 3600),
      pressure_msl: [1024.4, ...Array<number | null>(23).fill(1021), 1018.4],
    },
  };
}

function requestSnapshot(body: object | string, { status = 200, url = baseUrl } = {}) {
  sendResponse = (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  return new OpenMeteoWeatherSource(url).getSnapshot(42.36, -71.06);
}

test('the request asks for sea-level pressure over the past 24 hours', async () => {
  await requestSnapshot(buildForecast());

  expect(requestUrl.pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(requestUrl.searchParams)).toEqual({
    latitude: '42.36',
    longitude: '-71.06',
    current: 'temperature_2m,relative_humidity_2m,pressure_msl',
    hourly: 'pressure_msl',
    past_hours: '24',
    forecast_hours: '1',
    timeformat: 'unixtime',
  });
});

test('the path and the query of the base URL are kept', async () => {
  await requestSnapshot(buildForecast(), { url: `${baseUrl}/weather/?apikey=example` });

  expect(requestUrl.pathname).toBe('/weather/v1/forecast');
  expect(requestUrl.searchParams.get('apikey')).toBe('example');
});

test('a response gives the current readings and the change rounded to 0.1 hPa', async () => {
  expect(await requestSnapshot(buildForecast())).toEqual({
    tempC: -2.3,
    humidityPct: 84,
    pressureHpa: 1018.2,
    pressureChange24h: -6,
  });
});

test.each([
  ['temperature_2m', null, { tempC: null, humidityPct: 84 }],
  ['temperature_2m', undefined, { tempC: null }],
  ['temperature_2m', 0, { tempC: 0 }],
  ['relative_humidity_2m', null, { humidityPct: null }],
  ['relative_humidity_2m', 59.6, { humidityPct: 60 }],
  ['pressure_msl', null, { pressureHpa: null }],
  ['pressure_msl', 0, { pressureHpa: null, tempC: -2.3 }],
])('%s of %s gives %j', async (name, value, expected) => {
  expect(await requestSnapshot(buildForecast({ [name]: value }))).toMatchObject(expected);
});

test.each([0, 24])('a null pressure at hourly index %d gives no change', async (index) => {
  const forecast = buildForecast();
  forecast.hourly.pressure_msl[index] = null;

  expect((await requestSnapshot(forecast)).pressureChange24h).toBeNull();
});

test.each([
  [0, null],
  [12, -6],
  [24, null],
])('a missing hour at index %d gives a change of %s', async (index, expected) => {
  const forecast = buildForecast();
  forecast.hourly.time.splice(index, 1);
  forecast.hourly.pressure_msl.splice(index, 1);

  expect((await requestSnapshot(forecast)).pressureChange24h).toBe(expected);
});

test('a response without any measurement rejects', async () => {
  const forecast = buildForecast({
    temperature_2m: null,
    relative_humidity_2m: null,
    pressure_msl: null,
  });
  forecast.hourly.pressure_msl.fill(null);

  await expect(requestSnapshot(forecast)).rejects.toThrow('Every measurement');
});

test.each([400, 429, 503])('status %d rejects', async (status) => {
  await expect(requestSnapshot({ error: true, reason: 'Refused' }, { status })).rejects.toThrow(
    `Forecast request failed with status ${status}`,
  );
});

test('invalid JSON under status 200 rejects', async () => {
  await expect(requestSnapshot('{"current":{"time":')).rejects.toMatchObject({
    name: 'SyntaxError',
  });
});

test('JSON that is not a forecast rejects', async () => {
  await expect(requestSnapshot({ status: 'ok' })).rejects.toMatchObject({ name: 'ZodError' });
});

test.each([
  ['before the headers', () => undefined],
  ['within the body', (response: ServerResponse) => response.write('{"current":')],
])('a stall %s times out', async (_description, sendPartialResponse) => {
  sendResponse = sendPartialResponse;
  const source = new OpenMeteoWeatherSource(baseUrl, STALL_TIMEOUT_MS);

  await expect(source.getSnapshot(42.36, -71.06)).rejects.toMatchObject({ name: 'TimeoutError' });
});
