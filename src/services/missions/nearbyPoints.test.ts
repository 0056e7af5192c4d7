import fc from 'fast-check';
import { createTestServices } from '@test/support/createTestServices';
import { insertMission } from '@test/support/records';
import { toRadians } from '@/utils/geodesy';
import { listNearbyPoints, snapToCell } from './nearbyPoints';

const METRES_PER_DEGREE = 111_195;

it('lists every point within 25 m of a position, wherever that is in its cell', async () => {
  const services = await createTestServices();
  const createDegrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
  const offsetM = fc.integer({ min: -25, max: 25 });

  fc.assert(
    fc.property(createDegrees(80), createDegrees(179), offsetM, offsetM, (lat, lon, northM, eastM) => {
      const point = {
        lat: lat + northM / METRES_PER_DEGREE,
        lon: lon + eastM / METRES_PER_DEGREE / Math.cos(toRadians(lat)),
      };
      const [{ id }] = insertMission(services, { points: [point] }).points;

      expect(listNearbyPoints(services, snapToCell({ lat, lon }))).toContainEqual(expect.objectContaining({ id }));
    }),
  );
});

it('leaves out the points of an archived mission', async () => {
  const services = await createTestServices();
  const { points } = insertMission(services, { isArchived: true });

  expect(listNearbyPoints(services, snapToCell(points[0]))).toEqual([]);
});
