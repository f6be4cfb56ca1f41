import type { Coordinates } from '../../domain/coordinates';

/** Null if the bundled table has no row for the five-digit `zipCode`. */
export function findZipCoordinates(zipCode: string): Coordinates | null {
  // An inline require defers evaluating the table until the first lookup.
  const { rows } = require('./zipTable.json') as { rows: string[] };
  const prefix = `${zipCode},`;
  const row = rows.find((candidate) => candidate.startsWith(prefix));
  if (!row) return null;
  const [, latitude, longitude] = row.split(',');
  return { latitude: Number(latitude), longitude: Number(longitude) };
}
