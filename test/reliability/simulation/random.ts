import { createHash } from 'node:crypto';

/** A reproducible sequence: the hashes of `seed` and a counter. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** From 0 to `limit` − 1. */
  drawInteger(limit: number): number {
    return this.drawBytes().readUInt32BE() % limit;
  }

  drawBoolean(truePercent: number): boolean {
    return this.drawInteger(100) < truePercent;
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }

  drawWeightedKey<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights) as Key[];
    return this.drawItem(keys.flatMap((key) => Array<Key>(weights[key]).fill(key)))!;
  }

  drawUuid(): string {
    const hex = this.drawBytes().toString('hex');
    return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  }

  private drawBytes(): Buffer {
    this.drawCount += 1;
    return createHash('sha256').update(`${this.seed}/${this.drawCount}`).digest();
  }
}
