import type * as english from '../en/backup';

export const backup: typeof english.backup = {
  title: 'Sauvegarde',
  backUp: 'Sauvegarder',
  backUpHint:
    'Choisissez un dossier sur une clé USB ou une carte SD, et laissez Jalon ouvert. La prochaine fois, reprenez le même dossier : seules les nouveautés seront copiées.',
  restore: 'Restaurer une sauvegarde',
  restoreHint: 'Ajoute les photos, missions et modèles absents de ce téléphone. Rien n’est remplacé ni supprimé.',
  status: {
    none: 'Aucune sauvegarde',
    lastBackupTitle: 'Dernière sauvegarde',
    lastBackup: 'Dernière : {{time}}',
    newPhotos_one: '{{count}} photo à sauvegarder',
    newPhotos_other: '{{count}} photos à sauvegarder',
    noNewPhotos: 'Aucune photo prise depuis',
  },
  progress: {
    backingUp: 'Sauvegarde en cours',
    searching: 'Recherche des sauvegardes',
    checking: 'Vérification de la sauvegarde',
    restoring: 'Restauration en cours',
  },
  backupResult: {
    title: 'Sauvegarde terminée',
    partialTitle: 'Sauvegarde partielle',
    content_one:
      'La sauvegarde contient {{count}} photo (corbeille comprise), ainsi que vos missions, modèles et réglages.',
    content_other:
      'La sauvegarde contient {{count}} photos (corbeille comprise), ainsi que vos missions, modèles et réglages.',
    copiedSize: 'Copié cette fois : {{size}}.',
    ejectAdvice: 'Si le téléphone propose d’éjecter le support, faites-le avant de le débrancher.',
  },
  choice: {
    title: 'Quelle sauvegarde ?',
    message: 'Ce dossier contient les sauvegardes de plusieurs téléphones ou installations de Jalon.',
    thisPhone: 'Ce téléphone',
    damaged: 'Endommagée',
    incomplete: 'Inachevée',
    newerFormat: 'Mise à jour de Jalon requise',
  },
  plan: {
    title: 'Restaurer cette sauvegarde ?',
    confirm: 'Restaurer',
    emptyTitle: 'Rien à restaurer',
    fallback:
      'La dernière sauvegarde est endommagée ({{fileName}}). Celle-ci est antérieure : le travail le plus récent n’y figure pas.',
    additions: 'Cette sauvegarde ({{time}}) ajoute :',
    noAdditions: 'Cette sauvegarde ({{time}}) n’a rien à ajouter à ce téléphone.',
    mergeRule: 'Il faut {{size}}. Les photos supprimées depuis reviennent. Rien n’est remplacé sur ce téléphone.',
    trashed_one: '{{count}} de ces photos retourne dans la corbeille. Sortez-la pour la conserver.',
    trashed_other: '{{count}} de ces photos retournent dans la corbeille. Sortez-les pour les conserver.',
    locallyTrashed_one:
      '{{count}} photo de cette sauvegarde est dans la corbeille de ce téléphone, d’où vous pouvez la restaurer.',
    locallyTrashed_other:
      '{{count}} photos de cette sauvegarde sont dans la corbeille de ce téléphone, d’où vous pouvez les restaurer.',
  },
  additions: {
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
    files_one: '{{count}} fichier perdu d’une photo de ce téléphone',
    files_other: '{{count}} fichiers perdus de photos de ce téléphone',
    missions_one: '{{count}} mission',
    missions_other: '{{count}} missions',
    points_one: '{{count}} point d’une mission de ce téléphone',
    points_other: '{{count}} points de missions de ce téléphone',
    templates_one: '{{count}} modèle',
    templates_other: '{{count}} modèles',
    settings_one: '{{count}} réglage',
    settings_other: '{{count}} réglages',
  },
  restoreResult: {
    title: 'Restauration terminée',
    partialTitle: 'Restauration partielle',
    photos_one: '{{count}} photo a été ajoutée.',
    photos_other: '{{count}} photos ont été ajoutées.',
    complete: 'Vous pouvez débrancher le support. La sauvegarde y est conservée.',
    partial:
      'Tout le reste a été restauré. Si vous avez une autre copie de la sauvegarde, restaurez-la pour ajouter ce qui manque.',
  },
  damagedFiles: {
    onPhone_one: '{{count}} fichier manquant ou endommagé n’a pas été copié :',
    onPhone_other: '{{count}} fichiers manquants ou endommagés n’ont pas été copiés :',
    inBackup_one: '{{count}} fichier est manquant ou endommagé dans la sauvegarde :',
    inBackup_other: '{{count}} fichiers sont manquants ou endommagés dans la sauvegarde :',
    item: '{{fileName}} de la photo {{photo}}',
    more_one: 'et {{count}} autre',
    more_other: 'et {{count}} autres',
  },
  errors: {
    writeFailed:
      'Impossible d’écrire la sauvegarde. Vérifiez que le support est branché et qu’il n’est ni plein ni verrouillé, puis réessayez. Les sauvegardes précédentes sont intactes.',
    readFailed:
      'Impossible de lire la sauvegarde. Vérifiez que le support est branché, puis relancez la restauration : elle reprendra là où elle s’est arrêtée.',
    unverified:
      'La nouvelle sauvegarde n’a pas pu être relue : elle n’est pas fiable. Sauvegardez sur un autre support.',
    unsupportedLocation:
      'Cet emplacement ne conserve pas les noms de fichiers : la sauvegarde ne pourrait pas être restaurée. Choisissez un dossier sur une clé USB ou une carte SD.',
    otherInstallation: 'Ce dossier est la sauvegarde d’un autre téléphone. Choisissez le dossier qui le contient.',
    notFound:
      'Ce dossier ne contient aucune sauvegarde de Jalon. Sur la clé USB ou la carte SD, choisissez le dossier dont le nom commence par « Jalon-backup ».',
    incomplete: 'Cette sauvegarde a été interrompue avant la fin. Relancez-la depuis le téléphone d’origine.',
    damaged:
      'Cette sauvegarde est endommagée et ne peut pas être restaurée. Rien n’a changé sur ce téléphone. Essayez une autre copie.',
    newerFormat:
      'Cette sauvegarde vient d’une version plus récente de Jalon. Mettez Jalon à jour sur ce téléphone, puis réessayez.',
  },
};
