import type * as english from '../en/photoFiles';

export const photoFiles: typeof english.photoFiles = {
  damaged: 'L’original est endommagé. Sa copie avec bandeau est conservée : c’est elle qui est partagée et exportée.',
  damagedAndOutdated:
    'L’original est endommagé. Sa dernière copie avec bandeau est partagée et exportée, sans vos dernières modifications.',
  damagedAndUnstamped:
    'L’original est endommagé et n’a pas de copie avec bandeau. Restaurez une sauvegarde, ou reprenez la photo.',
  freed: 'Seule la vignette est sur ce téléphone. Les images sont dans la sauvegarde « {{location}} ».',
  damagedError:
    'L’original de la photo {{photo}} est manquant ou endommagé. Sa note et ses valeurs sont conservées. Restaurez une sauvegarde, ou reprenez-la si possible.',
  freedError:
    'Les images de la photo {{photo}} ont été retirées pour libérer de l’espace. Elles sont dans la sauvegarde « {{location}} » : restaurez-la pour les récupérer.',
};
