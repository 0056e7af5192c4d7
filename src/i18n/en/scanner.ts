export const scanner = {
  title: 'Scan',
  hint: 'Aim at the code on the label',
  formats: 'QR, EAN-13, Code 128 or Data Matrix',
  noteFull: 'This code doesn’t fit in the note, which is limited to {{maxLength}} characters. The note is unchanged.',
};
