export function InsightCards(): null {
  return null;
}
