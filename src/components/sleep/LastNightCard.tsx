export function LastNightCard(): null {
  return null;
}
