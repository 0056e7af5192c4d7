export const annotation = {
  title: 'Annotate',
  canvas: 'Photo to draw on',
  color: 'Pen colour',
  colors: { red: 'Red', yellow: 'Yellow', white: 'White' },
  width: 'Pen width',
  widths: { thin: 'Thin', medium: 'Medium', thick: 'Thick' },
  undo: 'Undo',
  clear: 'Clear',
};
