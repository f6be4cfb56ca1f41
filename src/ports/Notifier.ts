export interface Notifier {
  schedule(timeHHmm: string): Promise<void>;
  cancel(): Promise<void>;
}
