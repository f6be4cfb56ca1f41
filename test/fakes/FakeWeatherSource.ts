export class FakeWeatherSource {}
