import type { MissionSummary, PointSummary } from './mission.types';
import type { Template } from './template.types';

/** What a point's row shows. */
export interface ChecklistPoint extends PointSummary {
  /** The point's value in the mission's `captionColumn`. */
  caption: string | null;
  /** The point's value in the mission's `instructionColumn`. */
  instruction: string | null;
}

export interface Checklist {
  mission: MissionSummary;
  /** Null if the mission has none, or it has been deleted. */
  template: Template | null;
  /** True if the template has an answer that is a defect, or a point has a defect. */
  usesDefects: boolean;
  /** In route order. */
  points: ChecklistPoint[];
}
