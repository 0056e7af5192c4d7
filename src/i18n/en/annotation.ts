export const annotation = {
  title: 'Annotate',
  canvas: 'Photo to draw on',
  tool: 'Tool',
  tools: { freehand: 'Pen', arrow: 'Arrow', ellipse: 'Ellipse', pan: 'Move the photo' },
  color: 'Pen colour',
  colors: { red: 'Red', yellow: 'Yellow', white: 'White' },
  width: 'Pen width',
  widths: { thin: 'Thin', medium: 'Medium', thick: 'Thick' },
  undo: 'Undo',
  clear: 'Clear',
  unsavedMessage: 'If you discard, your changes to the drawing will be lost.',
};
