import { parseRouteContent } from '@test/support/routeFiles';

const formatCsv = ([headers, ...rows]) => [`${headers};lat;lon`, ...rows.map((row) => `${row};45.1;3.1`)].join('\n');

const formatGeoJson = (lines) => {
  const [headers, ...rows] = lines.map((line) => line.split(';'));
  const features = rows.map((cells) => ({
    properties: Object.fromEntries(headers.map((header, index) => [header, cells[index]])),
    geometry: { type: 'Point', coordinates: [3.1, 45.1] },
  }));
  return JSON.stringify({ features });
};

describe.each([
  ['CSV', formatCsv],
  ['GeoJSON', formatGeoJson],
])('the name of a point in %s', (_format, formatFile) => {
  it.each([
    ['a pole number over a repeated technician', ['Nom du technicien;N° appui', 'Léa;0747', 'Léa;0748'], '0747'],
    ['a pole number over a town', ['Commune;Appui', 'Riom;747', 'Mozac;748'], '747'],
    ['a code over a repeated network name', ['nom_sro;pt_code', 'Nord;747', 'Nord;748'], '747'],
    ['a pole number over a street number', ['N°;Voie;N° appui', '12;rue A;747', '14;rue A;748'], '747'],
    ['a code over a street number', ['Numéro;Rue;Etiquette', '12;rue A;FT747', '14;rue A;FT748'], 'FT747'],
    ['an identifier without a separator over a row id', ['OBJECTID;POLEID', '51;747', '52;748'], '747'],
    ['an unknown identifier over a row id', ['OBJECTID;HYDRANTID', '51;747', '52;748'], '747'],
    ['a code under any header over a counter', ['id;Etiquette', '1;FT747', '2;FT748'], 'FT747'],
    ['a full code over a nearly empty name', ['name;nd_code', ';N1', 'Lavoir;N2', ';N3'], 'N1'],
    ['Name, even if its values repeat', ['id;Name', '7;Pole', '8;Pole'], 'Pole'],
    ['a nearly empty name if nothing else identifies it', ['name;type', 'Lavoir;PT', ';PT', ';PT'], 'Lavoir'],
    ['a number rather than a measure or a date', ['h;date', '8.5;2026-01-04T10', '9.5;2026-01-05T10'], 'Point 1'],
  ])('is %s', async (_description, lines, expectedName) => {
    expect((await parseRouteContent(formatFile(lines))).points[0].name).toBe(expectedName);
  });
});
