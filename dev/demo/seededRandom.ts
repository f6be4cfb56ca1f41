import { randomLcg } from 'd3-random';
import { v5 as createNameBasedUuid } from 'uuid';

export function createDemoId(name: string): string {
  return createNameBasedUuid(name, createNameBasedUuid.URL);
}

/** A pseudorandom sequence that depends only on `seed`. */
export class SeededRandom {
  private readonly getFraction: () => number;

  constructor(seed: string) {
    this.getFraction = randomLcg(Number.parseInt(createDemoId(seed).slice(0, 8), 16));
  }

  drawBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  drawNumber(min: number, max: number): number {
    return min + (max - min) * this.getFraction();
  }

  /** `min` and `max` are inclusive. */
  drawInteger(min: number, max: number): number {
    return Math.floor(this.drawNumber(min, max + 1));
  }
}
