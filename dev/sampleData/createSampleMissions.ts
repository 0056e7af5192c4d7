import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/createServices';
import { commitWrite } from '@/services/database/commitWrite';
import { createMission } from '@/services/missions/editMission';
import { insertVisit } from '@/services/missions/pointVisits';
import type { ImportedAttributes } from '@/types/mission.types';
import type { RoutePoint } from '@/types/routeImport.types';
import type { Template } from '@/types/template.types';
import { METRES_PER_DEGREE, toRadians } from '@/utils/geodesy';
import { createRandom } from '../createRandom';
import { listMissionPoints } from './listMissionPoints';
import { SAMPLE_POSITION } from './samplePosition';

interface SampleMission {
  name: string;
  sourceFile: string;
  namePrefix: string;
  spacingM: number;
  /** Offset of the first unvisited point from `SAMPLE_POSITION`. */
  nextPointOffset: { eastM: number; northM: number };
  streets: { name: string; bearingDeg: number; pointCount: number }[];
  buildAttributes: (index: number) => ImportedAttributes;
  instructionColumn?: string;
  inaccessibleComment: string;
}

const DONE_POINT_COUNT = 4;
const VISITED_POINT_COUNT = DONE_POINT_COUNT + 1;

const SAMPLE_MISSIONS: SampleMission[] = [
  {
    name: 'Clermont nord',
    sourceFile: 'appuis_clermont_nord.csv',
    namePrefix: 'P',
    spacingM: 42,
    nextPointOffset: { eastM: 5, northM: 6 },
    streets: [
      { name: 'rue des Tilleuls', bearingDeg: 38, pointCount: 9 },
      { name: 'rue de la Fontaine', bearingDeg: 122, pointCount: 7 },
      { name: 'chemin des Vignes', bearingDeg: 25, pointCount: 8 },
    ],
    buildAttributes: (index) => {
      // Columns that have the labels of the starter's fields prefill them, in either language.
      const labels = i18n.t('templates.starters.pole', { returnObjects: true });
      const instruction = i18n.language === 'fr' ? 'Étiquette jaune, ne pas monter' : 'Yellow label: do not climb';
      return {
        [labels.material]: (index % 5 === 3 ? labels.concrete : labels.wood).toUpperCase(),
        [labels.height]: index === 8 ? '26 ft' : `${7 + (index % 3)} m`,
        [labels.network]: labels.telecom,
        'N° appui': `0${747_699 + index}`,
        ...(index % 7 === 5 && { Consigne: instruction }),
      };
    },
    instructionColumn: 'Consigne',
    inaccessibleComment: 'Behind a locked gate. The owner is back on Monday.',
  },
  {
    name: 'Rue Blatin',
    sourceFile: 'chambres_blatin.geojson',
    namePrefix: 'CH',
    spacingM: 55,
    nextPointOffset: { eastM: -520, northM: -110 },
    streets: [
      { name: 'rue Blatin', bearingDeg: 80, pointCount: 8 },
      { name: 'rue des Jardins', bearingDeg: 172, pointCount: 6 },
    ],
    buildAttributes: (index) => ({
      Type: index % 4 === 2 ? 'K2C' : 'L2T',
      Implantation: index % 4 === 2 ? 'Chaussée' : 'Trottoir',
    }),
    inaccessibleComment: 'Véhicule stationné sur le tampon.',
  },
];

const buildRoute = ({
  namePrefix,
  spacingM,
  nextPointOffset,
  streets,
  buildAttributes,
}: SampleMission): RoutePoint[] => {
  const getRandom = createRandom(spacingM);
  const offsets: { eastM: number; northM: number; address: string }[] = [];
  for (const street of streets) {
    for (let index = 0; index < street.pointCount; index += 1) {
      const { eastM = 0, northM = 0 } = offsets.at(-1) ?? {};
      const stepM = spacingM * (0.85 + 0.3 * getRandom());
      const bearingRad = toRadians(street.bearingDeg + 8 * (getRandom() - 0.5));
      offsets.push({
        eastM: eastM + stepM * Math.sin(bearingRad),
        northM: northM + stepM * Math.cos(bearingRad),
        address: `${2 + index * 6} ${street.name}`,
      });
    }
  }

  const anchor = offsets[VISITED_POINT_COUNT] ?? nextPointOffset;
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(toRadians(SAMPLE_POSITION.lat));
  return offsets.map(({ eastM, northM, address }, index) => ({
    name: `${namePrefix}-${String(index + 1).padStart(3, '0')}`,
    lat: SAMPLE_POSITION.lat + (northM - anchor.northM + nextPointOffset.northM) / METRES_PER_DEGREE,
    lon: SAMPLE_POSITION.lon + (eastM - anchor.eastM + nextPointOffset.eastM) / metresPerLonDegree,
    importedAttributes: { Adresse: address, ...buildAttributes(index) },
  }));
};

/**
 * Creates two missions along streets near `SAMPLE_POSITION`. Each starts with four done points, which receive the
 * sample photos, and an inaccessible one.
 */
export const createSampleMissions = async (services: Services, templates: Template[]): Promise<void> => {
  for (const [missionIndex, sample] of SAMPLE_MISSIONS.entries()) {
    const { name, sourceFile, instructionColumn, inaccessibleComment } = sample;
    const templateId = templates[missionIndex]?.id;
    const missionId = await createMission(services, {
      name,
      sourceFile,
      templateId,
      captionColumn: 'Adresse',
      instructionColumn,
      points: buildRoute(sample),
    });
    const visitedPoints = listMissionPoints(services.database, missionId).slice(0, VISITED_POINT_COUNT);
    for (const [index, point] of visitedPoints.entries()) {
      const isDone = index < DONE_POINT_COUNT;
      commitWrite(services, 'missions', (transaction) =>
        insertVisit(transaction, {
          pointId: point.id,
          createdAt: Date.now() - missionIndex * millisecondsInDay - (56 - index * 5) * millisecondsInMinute,
          outcome: isDone ? 'done' : 'inaccessible',
          comment: isDone ? '' : inaccessibleComment,
        }),
      );
    }
  }
};
