import { listFilePaths } from '@test/support/files';
import { getSmallJpeg } from '@test/support/records';

// The camera and the recorder write here, and the operating system evicts it.
const HARDWARE_CACHE_PREFIX = 'cache/hardware/';

const selectRows = (connection, query) =>
  connection
    .exec(query)
    .flatMap(({ columns, values }) =>
      values.map((row) => Object.fromEntries(row.map((value, index) => [columns[index], value]))),
    );

const listVisibleRows = (connection) => {
  const voiceNotes = selectRows(connection, 'select * from voiceNotes');
  const drafts = selectRows(connection, "select photoId, note, voiceNote ->> 'path' as voicePath from photoDrafts");
  return selectRows(
    connection,
    "select photos.*, templateValues from photos join surveys on surveys.id = surveyId where status <> 'deleted'",
  ).map((photo) => ({
    photo,
    voiceNote: voiceNotes.find(({ photoId }) => photoId === photo.id),
    draft: drafts.find(({ photoId }) => photoId === photo.id),
  }));
};

const isFreed = ({ photo }) => photo.originalState === 'freed';

const listReferencedPaths = ({ photo, voiceNote, draft }) =>
  [
    `photos/${photo.id}/capture.json`,
    ...(isFreed({ photo }) ? [] : [photo.originalPath, photo.stampedPath]),
    photo.thumbnailPath,
    voiceNote?.path,
    draft?.voicePath,
  ].filter(Boolean);

/** Omits generated ids, paths and times, which differ between two runs of one operation. */
const summarizePhoto = (files, { photo, voiceNote, draft }) => {
  const readAudio = (path) => path && new TextDecoder().decode(files.get(path));
  const { status, createdAt, lat, note, templateValues, annotationStrokes, stampRevision, originalState } = photo;
  return {
    ...{ status, createdAt, lat, note, templateValues, annotationStrokes, stampRevision, originalState },
    audio: readAudio(voiceNote?.path),
    draft: draft && { note: draft.note, audio: readAudio(draft.voicePath) },
  };
};

const listMissionSummaries = (connection) =>
  selectRows(
    connection,
    'select name, (select count(*) from missionPoints where missionId = missions.id) as pointCount from missions',
  );

/** Compares the rows with the files. `records` is what the user sees, by photo id or mission name. */
export const inspectStorage = (services) => {
  const { files } = services.fileStorage;
  const rows = listVisibleRows(services.connection);
  const referencedPaths = rows.flatMap(listReferencedPaths);
  const originalBytes = Buffer.from(getSmallJpeg(services));
  const hasIntactOriginal = ({ photo }) => originalBytes.equals(files.get(photo.originalPath) ?? Buffer.alloc(0));
  const hasIntactRender = ({ photo }) => (files.get(photo.stampedPath)?.length ?? null) === photo.stampedSize;

  return {
    damagedPaths: [
      ...referencedPaths.filter((path) => !files.has(path)),
      ...rows.filter((row) => !isFreed(row) && !hasIntactOriginal(row)).map(({ photo }) => photo.originalPath),
      ...rows.filter((row) => !isFreed(row) && !hasIntactRender(row)).map(({ photo }) => photo.stampedPath),
    ],
    unreferencedPaths: listFilePaths(services.fileStorage).filter(
      (path) => !referencedPaths.includes(path) && !path.startsWith(HARDWARE_CACHE_PREFIX),
    ),
    intactOriginalPaths: rows.filter(hasIntactOriginal).map(({ photo }) => photo.originalPath),
    notes: rows.map(({ photo, draft }) => (draft ?? photo).note),
    records: {
      ...Object.fromEntries(rows.map((row) => [row.photo.id, summarizePhoto(files, row)])),
      ...Object.fromEntries(listMissionSummaries(services.connection).map((mission) => [mission.name, mission])),
    },
  };
};

/** Returns the values of `key` that exist both before and after the uninterrupted operation, but not in `state`. */
export const listLostValues = (key, state, { initialState, finalState }) =>
  initialState[key].filter((value) => finalState[key].includes(value) && !state[key].includes(value));

/** Returns the violations of all `runs`, each prefixed with its fault point. */
export const collectViolations = (runs, listViolations) =>
  runs.flatMap((run) => listViolations(run).map((violation) => `${run.label} -> ${violation}`));
