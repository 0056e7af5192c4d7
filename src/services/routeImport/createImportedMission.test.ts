import { createTestServices } from '@test/support/createTestServices';
import { importListedMission } from '@test/support/missionUpdates';
import { findMission } from '@/services/missions/missionQueries';

it.each([
  ['Adresse', { captionColumn: 'Adresse', instructionColumn: null }],
  ['Consignes de sécurité', { captionColumn: null, instructionColumn: 'Consignes de sécurité' }],
  ['INSTRUCTION', { captionColumn: null, instructionColumn: 'INSTRUCTION' }],
  ['Date instruction', { captionColumn: null, instructionColumn: null }],
])('chooses the displayed columns from the header %j', async (header, expected) => {
  const services = await createTestServices();

  const { missionId } = await importListedMission(services, `Name,Latitude,Longitude,${header}\nP-001,45.7,3.1,Text`);

  expect(findMission(services.database, missionId)).toMatchObject(expected);
});
