import type * as english from '../en/rebuild';

export const rebuild: typeof english.rebuild = {
  title: 'Le carnet est endommagé',
  message:
    'Vos fichiers photo sont intacts. Jalon peut mettre ce carnet de côté et en reconstruire un à partir de ce qui reste lisible et de vos photos. Vous pourrez ensuite restaurer une sauvegarde pour le reste.\n\nNe désinstallez pas Jalon : vos photos seraient effacées.',
  confirm: 'Reconstruire le carnet',
  progressTitle: 'Reconstruction du carnet',
  progressMessage: 'Si Jalon se ferme entre-temps, elle reprendra au prochain lancement.',
  doneTitle: 'Carnet reconstruit',
  doneMessage:
    'Vos photos sont de retour. Des notes, valeurs, visites ou missions peuvent manquer. Si vous avez une sauvegarde, restaurez-la maintenant pour les récupérer.',
};
