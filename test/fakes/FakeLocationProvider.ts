export class FakeLocationProvider {}
