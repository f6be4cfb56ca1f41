export interface LocationProvider {
  requestPermission(): Promise<boolean>;
}
