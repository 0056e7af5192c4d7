import type * as english from '../en/trash';

export const trash: typeof english.trash = {
  title: 'Corbeille',
  noPhotosTitle: 'La corbeille est vide',
  backToLibrary: 'Retour à la galerie',
  retention_one: 'Les photos restent ici {{count}} jour avant leur suppression définitive.',
  retention_other: 'Les photos restent ici {{count}} jours avant leur suppression définitive.',
  remainingDays_one: '{{count}} jour restant',
  remainingDays_other: '{{count}} jours restants',
  expired: 'Supprimée au prochain démarrage',
  selectAll: 'Tout cocher',
  restore: 'Restaurer',
  restored_one: 'Photo restaurée',
  restored_other: '{{count}} photos restaurées',
  progress: { trash: 'Mise à la corbeille', restore: 'Restauration des photos', delete: 'Suppression des photos' },
  deleteForever: 'Supprimer définitivement',
  deleteTitle: 'Supprimer définitivement ?',
  emptyTrash: 'Vider la corbeille',
  emptyTrashTitle: 'Vider la corbeille ?',
  deleteMessage_one: '{{count}} photo et ses notes seront effacées de ce téléphone. Cette action est irréversible.',
  deleteMessage_other:
    '{{count}} photos et leurs notes seront effacées de ce téléphone. Cette action est irréversible.',
};
