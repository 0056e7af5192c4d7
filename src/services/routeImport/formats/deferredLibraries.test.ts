import { parseRouteContent, POLES, readRouteFixture } from '@test/support/routeFiles';

jest.mock('hucre', () => {
  throw new Error('hucre was loaded');
});
jest.mock('htmlparser2', () => {
  throw new Error('htmlparser2 was loaded');
});

it('reads a CSV file without loading the workbook or HTML library', async () => {
  expect((await parseRouteContent(readRouteFixture('poles.csv'))).points).toMatchObject(POLES);
});
