export function TrendCards(): null {
  return null;
}
