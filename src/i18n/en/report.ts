export const report = {
  title: 'PDF report',
  caption: 'Ready to print, up to {{maxCount}} photos',
  description: 'A summary, then each point with its photos, values and notes. The photos are reduced in size.',
  share: 'Share PDF',
  save: 'Save PDF to folder',
  preparing: 'Preparing the report',
  tooManyPhotos:
    'A report holds up to {{maxCount}} photos, and this one would have {{photoCount}}. Select fewer in the library, one day at a time for example, or export them as a ZIP file.',
  saveFailed:
    'The report couldn’t be saved in “{{directoryName}}”. Check that the drive is connected and has enough space, or choose another folder.',

  fileNamePrefix: 'Report',
  missionReport: 'Mission report',
  photoReport: 'Photo report',
  selectionTitle: 'Selected photos',
  createdAt: 'Created {{dateTime}}',
  summary: 'Summary',
  progress: 'Points visited: {{visitedCount}} of {{pointCount}}',
  wholeMissionProgress: 'Points visited in the whole mission: {{visitedCount}} of {{pointCount}}',
  columns: {
    point: 'Point',
    coordinates: 'Coordinates',
    outcome: 'Outcome',
    visitedAt: 'Visited',
    photoCount: 'Photos',
    comment: 'Comment',
  },
  continued: '{{title}} (continued)',
  withoutPoint: 'Photos without a point',
  voiceNote: 'Voice note {{duration}}',
  replacedGlyphs:
    '{{symbol}} stands for a character that this report can’t print. The ZIP export has the original text.',
  pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
};
