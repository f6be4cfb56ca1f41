export function HomePressureBanner(): null {
  return null;
}
