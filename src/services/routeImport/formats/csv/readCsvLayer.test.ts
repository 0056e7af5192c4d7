import { matchPoint, parseAndConfirm, parseRouteContent, readRouteFixture } from '@test/support/routeFiles';

const POINT = { name: 'P1', lat: 45.777, lon: 3.087 };

describe('column detection', () => {
  it.each([
    ['QGIS headers', 'X,Y,name,\n3.087,45.777,P1'],
    ['qualified French headers', 'Coordonnée X (WGS84);Coordonnée Y (WGS84);Libellé\n3,087;45,777;P1'],
    ['prefixed headers', 'stop_id,stop_name,stop_lat,stop_lon\n7,P1,45.777,3.087'],
    ['a length column named Long.', 'Nom;Long.;Latitude;Longitude\nP1;12;45,777;3,087'],
    ['a town name before the reference', 'Nom commune;Référence;Lat;Lng\nRiom;P1;45,777;3,087'],
    ['an unknown name header', 'Poteau;Lat;Lon\nP1;45,777;3,087'],
    ['a title that mentions coordinates', 'Export lat, lon\n\nname;lat;lon\nP1;45,777;3,087'],
    ['one "lat, lon" column', 'name,"lat, lon"\nP1,"45.777, 3.087"'],
    ['one "lon, lat" column', 'name,"lon, lat"\nP1,"3.087, 45.777"'],
    ['a WKT column', 'WKT,name\nPOINT (3.087 45.777),P1'],
    ['a WKT multipoint of one position', 'WKT,name\nMULTIPOINT ((3.087 45.777)),P1'],
    ['a name written as a text formula', 'name;lat;lon\n="P1";45,777;3,087'],
    ['a number after each coordinate', 'name;lat;ele;lon;hdop\nP1;45,777;12;3,087;2'],
    ['mixed line endings', 'name,lat,lon\rP1,45.777,3.087\r\n\n'],
  ])('reads a file with %s', async (_description, text) => {
    expect(await parseRouteContent(text)).toMatchObject({ points: [POINT], skippedRows: [] });
  });

  it('prefers latitude and longitude to a more complete local grid', async () => {
    const { points } = await parseRouteContent('name,x,y,lat,lon\nP1,1,1,45.777,3.087\nP2,1,2,,\nP1,1,3,45.777,3.087');

    expect(points).toMatchObject([POINT, POINT]);
  });

  it('keeps columns with repeated, empty or reserved headers', async () => {
    const { points } = await parseRouteContent('name,lat,lon,note,note,,__proto__\nP1,45.777,3.087,a,b,c,d');

    expect(JSON.stringify(points[0].importedAttributes)).toBe('{"note":"a","note (E)":"b","F":"c","__proto__":"d"}');
  });
});

describe('angles that span more than one cell', () => {
  it.each([
    ['hemisphere columns', 'Latitude,N/S,Longitude,E/W\n17.5,S,149.25,W'],
    ['hemispheres in the headers', 'Latitude Sud;Longitude (°W)\n17,5;149,25'],
    ['minute and second columns', 'Lat deg;Lat min;Lat sec;Lon deg;Lon min;Lon sec\n-17;30;0;-149;15;0'],
    ['merged header cells', 'Latitude;;;;Longitude;;;\n17;30;0;S;149;15;0;O'],
  ])('reads %s', async (_description, text) => {
    expect((await parseRouteContent(text)).points).toMatchObject([{ lat: -17.5, lon: -149.25 }]);
  });
});

describe('stacked tables', () => {
  it('skips a table whose coordinates are in other columns', async () => {
    const { points } = await parseRouteContent(
      'name,lat,lon,ele\nP1,45.777,3.087,\n\nname,rteID,lat,lon\nP2,1,45.1,3.1',
    );

    expect(points).toMatchObject([POINT]);
  });

  it('reads a table under a repeated header', async () => {
    expect((await parseRouteContent('name,lat,lon\nP1,45.777,3.087\n'.repeat(2))).points).toMatchObject([POINT, POINT]);
  });
});

describe('ambiguous columns', () => {
  const AMBIGUOUS_FILES = [
    ['unknown headers', 'Secteur nord\na;b;c\nP1;45,777;3,087'],
    ['no header', 'P1;45,777;3,087'],
    ['a pair under an unknown header', 'nom;champ\nP1;45.777, 3.087'],
    ['two positions', 'name,lat_start,lon_start,lat_end,lon_end\nP1,45.777,3.087,46.1,3.2'],
  ];

  it.each(AMBIGUOUS_FILES)('asks for the columns of a file with %s', async (_description, text) => {
    expect(await parseRouteContent(text)).toMatchObject({ status: 'needsMapping', areColumnsRequired: true });
  });

  it.each(AMBIGUOUS_FILES)('imports a file with %s once the suggestion is confirmed', async (_description, text) => {
    expect(await parseAndConfirm(text)).toMatchObject({ points: [POINT], skippedRows: [] });
  });

  it('offers the first three values of each column', async () => {
    const { columns } = await parseRouteContent('a,b\n1,\n2,6\n3,7\n4,8');

    expect(columns).toEqual([
      { header: 'a', sampleValues: ['1', '2', '3'] },
      { header: 'b', sampleValues: ['6', '7', '8'] },
    ]);
  });
});

describe('coordinates in metres', () => {
  it('asks for the system and suggests Lambert-93', async () => {
    expect(await parseRouteContent(readRouteFixture('poles_lambert93.csv'))).toMatchObject({
      status: 'needsMapping',
      areColumnsRequired: false,
      isCrsRequired: true,
      suggestedCrs: 'EPSG:2154',
    });
  });

  it('converts from the requested system', async () => {
    expect(await parseRouteContent('X;Y\n700000;6600000', { crs: 'EPSG:2154' })).toMatchObject({
      crs: 'EPSG:2154',
      points: [{ lat: expect.closeTo(46.5, 8), lon: expect.closeTo(3, 8) }],
    });
  });

  it('skips a position outside the system', async () => {
    const { skippedRows } = await parseRouteContent('X;Y\n700000;6600000\n0;0', { crs: 'EPSG:2154' });

    expect(skippedRows).toMatchObject([{ rowNumber: 3, skipReason: 'outside_crs_bounds' }]);
  });

  it('skips a row that states another UTM zone', async () => {
    const text = 'UTM zone,Easting,Northing\n31,500000,5000000\n32,500000,5000000';
    const { skippedRows } = await parseRouteContent(text, { crs: 'EPSG:32631' });

    expect(skippedRows).toMatchObject([{ rowNumber: 3, skipReason: 'outside_crs_bounds' }]);
  });

  it('ignores the requested system for values in degrees', async () => {
    const result = await parseRouteContent('name,x,y\nP1,3.087,45.777', { crs: 'EPSG:2154' });

    expect(result).toMatchObject({ crs: null, points: [POINT] });
  });
});

describe('invalid rows', () => {
  it.each([
    ['P2,,3.1', 'missing_coordinate'],
    ['P2,n/a,3.1', 'invalid_coordinate'],
    ['P2,95,3.1', 'latitude_out_of_range'],
    ['P2,45.1,-181', 'longitude_out_of_range'],
    ['P2,45,77,3,08', 'extra_cells'],
  ])('skips %s as %s, with its spreadsheet row number', async (row, skipReason) => {
    const { skippedRows } = await parseRouteContent(`Title\nname,lat,lon\nP1,45.777,3.087\n\n${row}`);

    expect(skippedRows).toEqual([{ rowNumber: 5, name: 'P2', skipReason }]);
  });

  it('rejects a file that ends inside a quoted cell', async () => {
    const result = await parseRouteContent('lat,lon,name\n45.1,3.1,P1\n45.2,3.2,"Armoire, ru');

    expect(result.rejectionReason).toBe('truncated_file');
  });
});

it('reads quoted cells across chunk boundaries', async () => {
  const note = 'a "b",\nc'.repeat(60);
  const names = Array.from({ length: 1500 }, (_, index) => `P${index}`);
  const rows = names.map((name) => `${name},45.1,3.1,"${note.replaceAll('"', '""')}"`);

  const { points } = await parseRouteContent(['name,lat,lon,note', ...rows].join('\n'));

  expect(points).toEqual(names.map((name) => ({ name, lat: 45.1, lon: 3.1, importedAttributes: { note } })));
});

it.each([
  [250_000, { status: 'imported' }],
  [350_000, { rejectionReason: 'malformed_file', lineNumber: 3 }],
])('applies the length limit to a row of %i characters', async (length, expected) => {
  expect(await parseRouteContent(`lat,lon,note\n45,3,a\n45,3,${'a'.repeat(length)}\n`)).toMatchObject(expected);
});

describe('stray quotes', () => {
  it.each([
    ['"Les Aulnes" route basse', '"Les Aulnes" route basse'],
    ['"Nord; sud" route', '"Nord; sud" route'],
    ['"Poteau "bois" 8 m"', 'Poteau "bois" 8 m'],
    ['"Tube 2" PVC"', 'Tube 2" PVC'],
    ['"Les Aulnes', '"Les Aulnes'],
    ['Tube 2"', 'Tube 2"'],
  ])('reads the cell %s and the rows after it', async (cell, expected) => {
    const { points } = await parseRouteContent(`name;note;lat;lon\nP1;${cell};45.1;3.1\nP2;"a;b";45.2;3.2\n`);

    expect(points.map(({ importedAttributes }) => importedAttributes.note)).toEqual([expected, 'a;b']);
  });
});

describe('survey listings', () => {
  it('reads columns separated by spaces, with the description as one cell', async () => {
    expect(await parseAndConfirm(readRouteFixture('poles_listing.txt'))).toMatchObject({
      crs: 'EPSG:2154',
      points: [{ name: '2001', importedAttributes: { D: '1012.40', E: 'POT bois 8 m' } }, { name: '2002' }],
      skippedRows: [],
    });
  });

  it.each([
    ['a header', 'Point X Y Z\n2001 700000.00 6600000.00 412.5'],
    ['decimal commas', '2001 700000,00 6600000,00 412,5'],
    ['the northing first', '2001,6600000.00,700000.00,1412.5'],
    ['whole metres', '2001;700000;6600000;1412'],
  ])('reads a listing with %s', async (_description, text) => {
    expect((await parseAndConfirm(text)).points).toMatchObject([matchPoint({ name: '2001', lat: 46.5, lon: 3 })]);
  });
});
