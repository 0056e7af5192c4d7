import type * as english from '../en/photoFiles';

export const photoFiles: typeof english.photoFiles = {
  damagedError:
    'L’original de la photo {{photo}} est manquant ou endommagé. Sa note et ses valeurs sont conservées. Restaurez une sauvegarde, ou reprenez-la si possible.',
  freedError:
    'Les images de la photo {{photo}} ont été retirées pour libérer de l’espace. Elles sont dans la sauvegarde « {{location}} » : restaurez-la pour les récupérer.',
};
