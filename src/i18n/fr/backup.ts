import type * as english from '../en/backup';

export const backup: typeof english.backup = {
  title: 'Sauvegarde',
  backUp: 'Sauvegarder',
  backUpHint:
    'Choisissez un dossier sur une clé USB ou une carte SD, et laissez Jalon ouvert. La prochaine fois, reprenez le même dossier : seules les nouveautés seront copiées.',
  restore: 'Restaurer une sauvegarde',
  restoreHint:
    'Récupère ce qui manque à ce téléphone, et les modifications faites sur un autre. Vous voyez d’abord ce qui change.',
  check: 'Vérifier la sauvegarde',
  checkHint: 'Relit chaque fichier du support, et remplace les copies endommagées par celles de ce téléphone.',
  status: {
    none: 'Aucune sauvegarde',
    lastBackupTitle: 'Dernière sauvegarde',
    badge: {
      none: 'Non sauvegardé',
      current: 'À jour',
      outdated: 'À refaire',
      damaged: 'Endommagée',
      rebuilt: 'À restaurer',
    },
    advice: {
      none: 'Sans sauvegarde, vos photos n’existent que sur ce téléphone.',
      current: 'La sauvegarde contient tout votre travail enregistré.',
      outdated: 'Sauvegardez à nouveau pour être sûr d’y retrouver votre travail récent.',
      rebuilt:
        'Le carnet a été reconstruit depuis. Restaurez cette sauvegarde pour retrouver vos notes, valeurs et missions.',
    },
    pendingPhotos_one: '{{count}} photo à sauvegarder',
    pendingPhotos_other: '{{count}} photos à sauvegarder',
    pendingChanges_one: '{{count}} modification à sauvegarder',
    pendingChanges_other: '{{count}} modifications à sauvegarder',
    damagedFiles_one: '{{count}} fichier est manquant ou endommagé. Vérifiez la sauvegarde pour savoir lequel.',
    damagedFiles_other: '{{count}} fichiers sont manquants ou endommagés. Vérifiez la sauvegarde pour savoir lesquels.',
    checked: 'Vérifiée : {{time}}',
  },
  progress: {
    backingUp: 'Sauvegarde en cours',
    searching: 'Recherche des sauvegardes',
    checking: 'Vérification de la sauvegarde',
  },
  backupResult: {
    title: 'Sauvegarde terminée',
    partialTitle: 'Sauvegarde partielle',
    content_one:
      'La sauvegarde contient {{count}} photo (corbeille comprise), ainsi que vos missions, modèles et réglages.',
    content_other:
      'La sauvegarde contient {{count}} photos (corbeille comprise), ainsi que vos missions, modèles et réglages.',
    copiedSize: 'Copié cette fois : {{size}}.',
    repairable_one:
      '{{count}} original est endommagé sur ce téléphone, et intact sur le support. Restaurez la sauvegarde pour le réparer.',
    repairable_other:
      '{{count}} originaux sont endommagés sur ce téléphone, et intacts sur le support. Restaurez la sauvegarde pour les réparer.',
    absentImages_one:
      'Les images de {{count}} photo ne sont pas sur ce support, mais sur celui qui a servi à libérer de l’espace. Conservez-le.',
    absentImages_other:
      'Les images de {{count}} photos ne sont pas sur ce support, mais sur celui qui a servi à libérer de l’espace. Conservez-le.',
    newerRows:
      'Le support contient du travail absent de ce téléphone. Il a été conservé : restaurez la sauvegarde pour le récupérer.',
    ejectAdvice: 'Si le téléphone propose d’éjecter le support, faites-le avant de le débrancher.',
  },
  choice: {
    title: 'Quelle sauvegarde ?',
    message: 'Ce dossier contient les sauvegardes de plusieurs téléphones ou installations de Jalon.',
    thisPhone: 'Ce téléphone',
    otherPhone: 'Téléphone {{installationId}}',
    retained: 'Versions antérieures',
    damaged: 'Endommagée',
    incomplete: 'Inachevée',
    newerFormat: 'Mise à jour de Jalon requise',
  },
  fallback:
    'La dernière sauvegarde est endommagée. Celle-ci est antérieure : le travail le plus récent n’y figure pas.',
  checkResult: {
    title: 'Sauvegarde intacte',
    repairedTitle: 'Sauvegarde réparée',
    damagedTitle: 'Sauvegarde endommagée',
    filesRead_one: '{{count}} fichier de cette sauvegarde ({{time}}) a été relu.',
    filesRead_other: '{{count}} fichiers de cette sauvegarde ({{time}}) ont été relus.',
    repaired_one: '{{count}} copie endommagée a été remplacée par le fichier de ce téléphone.',
    repaired_other: '{{count}} copies endommagées ont été remplacées par les fichiers de ce téléphone.',
    advice: 'Ce support est peut-être défaillant. Sauvegardez aussi sur un autre.',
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
    checkFailed:
      'Impossible de vérifier la sauvegarde. Assurez-vous que le support est branché et déverrouillé, puis réessayez.',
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
