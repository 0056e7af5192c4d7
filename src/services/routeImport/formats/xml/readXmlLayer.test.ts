import { parseRouteContent, POLES, readRouteFixture } from '@test/support/routeFiles';

describe('a KML description', () => {
  it('gives one column for each row of its table, without script or entities', async () => {
    expect((await parseRouteContent(readRouteFixture('poles_table.kml'))).points).toEqual([
      { ...POLES[0], importedAttributes: { description: 'Accès par le pré', Hauteur: '8 m', folder: 'Riom / Appuis' } },
    ]);
  });

  it.each([
    ['a header row', '<table><tr><th>Type<th>Height<tr><td>Wood<td>8</table>', { Type: 'Wood', Height: '8' }],
    ['a Field, Value header', '<table><tr><th>Field<th>Value<tr><td>A<td>x<tr><td>B<td>y</table>', { A: 'x', B: 'y' }],
    ['HTML entities', 'l&#39;appui &gt; 8 m', { description: "l'appui > 8 m" }],
    ['plain text in angle brackets', 'Rack <A3>', { description: 'Rack <A3>' }],
  ])('can have %s', async (_description, html, expected) => {
    const { points } = await parseRouteContent(`
      <Placemark><name>P1</name><description><![CDATA[${html}]]></description>
      <Point><coordinates>3,45</coordinates></Point></Placemark>`);

    expect(points[0].importedAttributes).toEqual(expected);
  });
});

describe('a GPX route', () => {
  const formatPoint = (tagName, name, lat) => `<${tagName} lat="${lat}" lon="3"><name>${name}</name></${tagName}>`;

  it.each([
    ['repeats a waypoint', 'A', 45.100001, ['A']],
    ['repeats a waypoint without its name', '', 45.1, ['A']],
    ['has another name at the same position', 'B', 45.1, ['A', 'B']],
    ['has the same name at another position', 'A', 45.2, ['A', 'A']],
  ])('lists each point once if it %s', async (_description, name, lat, expectedNames) => {
    const text = `<gpx><rte>${formatPoint('rtept', name, lat)}</rte>${formatPoint('wpt', 'A', 45.1)}</gpx>`;

    expect((await parseRouteContent(text)).points.map((point) => point.name)).toEqual(expectedNames);
  });
});
