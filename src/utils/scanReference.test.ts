import fc from 'fast-check';
import { extractScanReferences, formatScanReference, normalizeScanPayload } from './scanReference';

describe('normalizeScanPayload', () => {
  it.each([
    ['CAB-0043\r\n', 'CAB-0043'],
    ['\u001d0103453120000011\u001d21A7', '0103453120000011 21A7'],
    ['Boîtier  n°4', 'Boîtier  n°4'],
  ])('converts %j to %j', (payload, expectedValue) => {
    expect(normalizeScanPayload(payload)).toBe(expectedValue);
  });
});

describe('extractScanReferences', () => {
  it('recovers every formatted value', () => {
    const valueArbitrary = fc.string({ minLength: 1 }).filter((value) => !/[[\]]/.test(value));
    fc.assert(
      fc.property(fc.array(valueArbitrary), (values) => {
        expect(extractScanReferences(values.map(formatScanReference).join(' and [see] '))).toEqual(values);
      }),
    );
  });

  it.each(['RACK[2]-A', '[)>06 1P4711'])('keeps the brackets of %s', (value) => {
    expect(extractScanReferences(`${formatScanReference(value)} [REF:B]`)).toEqual([value, 'B']);
  });
});
