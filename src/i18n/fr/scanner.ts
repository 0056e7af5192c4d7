import type * as english from '../en/scanner';

export const scanner: typeof english.scanner = {
  title: 'Scanner',
  hint: 'Visez le code de l’étiquette',
  formats: 'QR, EAN-13, Code 128 ou Data Matrix',
  noteFull: 'Ce code ne tient pas dans la note, limitée à {{maxLength}} caractères. La note n’a pas été modifiée.',
};
