export class FakeAuthClient {}
