export function CheckInHomeCard(): null {
  return null;
}
