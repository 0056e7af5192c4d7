import { parsePosition, parsePositionPair } from './coordinateText';

describe('parsePosition', () => {
  it.each([
    ['-1,5', -1.5],
    ['−1.5', -1.5],
    ['1e-7', 1e-7],
    ['1.5°', 1.5],
    ["1ᵒ30'", 1.5],
    ["1o30'O", -1.5],
    ['1.5 W', -1.5],
    ['1°30\'36"E', 1.51],
    ['1° 30′ 36,0″ O', -1.51],
    ["1d30'36''w", -1.51],
    ["W0 30'", -0.5],
    ['-0:30:00', -0.5],
    ['706\u202f765,52', 706_765.52],
    ['706,765.52', 706_765.52],
    ['706.765,52', 706_765.52],
  ])('parses the longitude or X %s', (text, expected) => {
    expect(parsePosition(text, '45').x).toBeCloseTo(expected, 9);
  });

  it.each(['3.08abc', 'NaN', 'Infinity', '0x10', '#N/A', "1°75'", "1.5°30'", 'E1W', '3N', '6,52E+06', '1.2.3'])(
    'rejects the longitude or X %s',
    (text) => {
      expect(parsePosition(text, '45')).toBe('invalid_coordinate');
    },
  );

  it('reports a blank value as missing', () => {
    expect(parsePosition(' ', '45')).toBe('missing_coordinate');
  });

  it('follows hemisphere letters when the columns are swapped', () => {
    expect(parsePosition('45N', '3W')).toEqual({ x: -3, y: 45 });
  });

  it('reads the separator in X as grouping when Y is grouped by it', () => {
    expect(parsePosition('706,760', '6,519,720')).toEqual({ x: 706_760, y: 6_519_720 });
  });
});

describe('parsePositionPair', () => {
  it.each([
    '45.5, -3.25',
    '45.5,-3.25',
    '(45.5 -3.25)',
    '45,5; -3,25',
    '45,5, -3,25',
    '45,5 -3,25',
    '45,5,-3,25',
    "45° 30' N 3° 15' W",
    "N 45°30' W 3°15'",
    'POINT (-3.25 45.5)',
    'PointZ (-3.25 45.5 396)',
    '45.5 -3.25 396.0 4.2',
    '45.5,-3.25,396',
    '45,5; -3,25; 396 m',
    '{"lng": -3.25, "lat": 45.5}',
    "{'latitude': '45.5', 'longitude': '-3.25', 'needs_recoding': False}",
    '{"coordinates": [-3.25, 45.5, 396], "type": "Point"}',
    'Lat: 45,5 Lon: -3,25',
  ])('parses %s', (text) => {
    expect(parsePositionPair(text)).toEqual({ x: -3.25, y: 45.5 });
  });

  it.each(['45,77', '1/2', 'Lat: 45.5 S Lon: 3.25 W'])('does not read %s as two coordinates', (text) => {
    expect(parsePositionPair(text)).toBe('invalid_coordinate');
  });

  it('reads metres in X, Y order', () => {
    expect(parsePositionPair('706760, 6519720')).toEqual({ x: 706_760, y: 6_519_720 });
  });

  it.each(['LINESTRING (1 2, 3 4)', '{"type":"LineString","coordinates":[[1,2],[3,4]]}'])(
    'reports %s as a shape',
    (text) => {
      expect(parsePositionPair(text)).toBe('not_a_point');
    },
  );
});
