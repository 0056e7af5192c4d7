import isDeepEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';
import type { Stroke } from '@/types/annotation.types';

interface StrokeHistory {
  strokes: Stroke[];
  hasChanges: boolean;
  canUndo: boolean;
  addStroke: (stroke: Stroke) => void;
  clearStrokes: () => void;
  undoChange: () => void;
}

/** Undo reverts a clear as well as a stroke, and continues through the strokes that it starts with. */
export const useStrokeHistory = (savedStrokes: Stroke[], draftStrokes: Stroke[] | null): StrokeHistory => {
  const [initialStrokes] = useState(savedStrokes);
  const [changes, setChanges] = useState<(Stroke | 'clear')[]>(draftStrokes ?? savedStrokes);
  const strokes = useMemo(
    () => changes.slice(changes.lastIndexOf('clear') + 1).filter((change) => change !== 'clear'),
    [changes],
  );

  return {
    strokes,
    hasChanges: !isDeepEqual(strokes, initialStrokes),
    canUndo: changes.length > 0,
    addStroke: (stroke) => setChanges((previous) => [...previous, stroke]),
    clearStrokes: () => setChanges((previous) => [...previous, 'clear']),
    undoChange: () => setChanges((previous) => previous.slice(0, -1)),
  };
};
