import fc from 'fast-check';

// Scaled integers are uniform over the range, whereas fc.double concentrates near zero.
const createDegreesArbitrary = (limit) =>
  fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((value) => value / 1e7);

export const coordinatesArbitrary = fc.record({ lat: createDegreesArbitrary(90), lon: createDegreesArbitrary(180) });
