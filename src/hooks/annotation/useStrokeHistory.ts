import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Stroke } from '@/types/annotation.types';

interface StrokeHistory {
  strokes: Stroke[];
  hasChanges: boolean;
  canUndo: boolean;
  addStroke: (stroke: Stroke) => void;
  clearStrokes: () => void;
  undoChange: () => void;
}

/** Undo reverts a clear as well as a stroke, and continues through `savedStrokes`. */
export const useStrokeHistory = (savedStrokes: Stroke[]): StrokeHistory => {
  const [initialStrokes] = useState(savedStrokes);
  const [changes, setChanges] = useState<(Stroke | 'clear')[]>(savedStrokes);
  const strokes = changes.slice(changes.lastIndexOf('clear') + 1).filter((change) => change !== 'clear');

  return {
    strokes,
    hasChanges: !shallowEqual(strokes, initialStrokes),
    canUndo: changes.length > 0,
    addStroke: (stroke) => setChanges((previous) => [...previous, stroke]),
    clearStrokes: () => setChanges((previous) => [...previous, 'clear']),
    undoChange: () => setChanges((previous) => previous.slice(0, -1)),
  };
};
