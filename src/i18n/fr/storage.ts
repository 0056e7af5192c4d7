import type * as english from '../en/storage';

export const storage: typeof english.storage = {
  title: 'Stockage',
  caption: 'Voir l’espace occupé et en libérer',
  freeSpace: '{{size}} libres',
  usedSpace: 'Les photos de Jalon occupent {{size}}.',
  badge: { low: 'Faible', enough: 'Suffisant' },
  hint: 'Pour libérer de l’espace, Jalon sauvegarde sur une clé USB ou une carte SD, vérifie les copies, puis retire les grandes images du téléphone. Notes, valeurs et vignettes restent.',
  emptyTitle: 'Aucune photo',
  emptyMessage: 'La taille de chaque mission s’affichera ici.',
  noMission: 'Sans mission',
  trash: 'Corbeille',
  unexported_one: '{{count}} non exportée',
  unexported_other: '{{count}} non exportées',
  exported: 'Exportées',
  freed_one: '{{count}} sur le support',
  freed_other: '{{count}} sur le support',
  freedLocation: 'Leurs images sont dans « {{location}} ».',
  freeUp: 'Libérer de l’espace',
  freeUpShort: 'Libérer',
  freeUpMission: 'Libérer de l’espace : {{name}}',
  restoreImages: 'Restaurer les images',
  checking: 'Sauvegarde et vérification',
  removing: 'Libération de l’espace',
  confirmTitle: 'Libérer {{size}} ?',
  confirmMessage_one:
    'Les images de {{count}} photo sont dans la sauvegarde « {{location}} » et ont été vérifiées. Le support en aura la seule copie : gardez-le en lieu sûr.',
  confirmMessage_other:
    'Les images de {{count}} photos sont dans la sauvegarde « {{location}} » et ont été vérifiées. Le support en aura la seule copie : gardez-le en lieu sûr.',
  unexportedWarning_one:
    '{{count}} d’entre elles n’a pas été exportée. Pour l’exporter, il faudra d’abord restaurer la sauvegarde.',
  unexportedWarning_other:
    '{{count}} d’entre elles n’ont pas été exportées. Pour les exporter, il faudra d’abord restaurer la sauvegarde.',
  skipped_one:
    '{{count}} photo reste sur le téléphone : elle n’est pas enregistrée, son bandeau n’est pas prêt, ou l’une de ses copies est endommagée.',
  skipped_other:
    '{{count}} photos restent sur le téléphone : elles ne sont pas enregistrées, leur bandeau n’est pas prêt, ou l’une de leurs copies est endommagée.',
  confirm: 'Retirer du téléphone',
  nothingTitle: 'Rien à retirer',
  done: '{{size}} libérés. Éjectez le support avant de le débrancher.',
};
