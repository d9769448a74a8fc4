import fc from 'fast-check';

/** Runs a fast-check property with a fixed seed, so that every run checks the same inputs. */
export function assertProperty<Inputs>(property: fc.IProperty<Inputs>): void {
  fc.assert(property, { seed: 1, numRuns: 300 });
}
