/** The photos that the Export screen was opened for. */
export type ExportSource =
  { kind: 'library' } | { kind: 'mission'; missionId: string } | { kind: 'selection'; photoIds: string[] };
