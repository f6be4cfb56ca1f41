export interface CloudStore {
  readServerTime(uid: string): Promise<number>;
}
