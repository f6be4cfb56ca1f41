export class FakeDocumentSharer {}
