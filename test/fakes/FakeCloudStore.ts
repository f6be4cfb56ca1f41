export class FakeCloudStore {}
