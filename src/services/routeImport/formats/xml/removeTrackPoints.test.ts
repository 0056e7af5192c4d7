import { parseRouteContent } from '@test/support/routeFiles';
import { removeTrackPoints } from './removeTrackPoints';

const TRACK_POINT = '<trkpt lat="45" lon="3"><ele>396</ele></trkpt>\n';
const LONG_TRACK = `<trk><trkseg>${TRACK_POINT.repeat(5000)}</trkseg></trk>`;

it('keeps the partial points at both ends of a chunk', () => {
  expect(removeTrackPoints(`</trkpt>${TRACK_POINT}${TRACK_POINT}<trkpt lat=`)).toBe('</trkpt>\n\n<trkpt lat=');
});

it.each(['</trkseg><trkseg>', '<!--', '-->', '<![CDATA[', ']]>'])('keeps points separated by %s', (separator) => {
  const chunk = TRACK_POINT + separator + TRACK_POINT;

  expect(removeTrackPoints(chunk)).toBe(chunk);
});

it('imports a waypoint between long tracks', async () => {
  const { points } = await parseRouteContent(`<gpx>${LONG_TRACK}<wpt lat="46" lon="4"/>${LONG_TRACK}</gpx>`);

  expect(points).toMatchObject([{ lat: 46, lon: 4 }]);
});

it('reports the line of an error after a long track', async () => {
  expect((await parseRouteContent(`<gpx>${LONG_TRACK}<wpt lat=46/></gpx>`)).lineNumber).toBe(5001);
});
