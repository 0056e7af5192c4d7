export const backup = {
  title: 'Backup',
  backUp: 'Back up now',
  backUpHint:
    'Choose a folder on a USB drive or an SD card, and keep Jalon open. Next time, choose the same folder: only what changed is copied.',
  restore: 'Restore a backup',
  restoreHint:
    'Brings back what this phone lacks, and later changes made on another phone. You see what changes first.',
  check: 'Check backup',
  checkHint: 'Reads every file on the drive, and replaces damaged copies with this phone’s.',
  status: {
    none: 'No backup yet',
    lastBackupTitle: 'Last backup',
    badge: {
      none: 'Not backed up',
      current: 'Up to date',
      outdated: 'Out of date',
      damaged: 'Damaged',
      rebuilt: 'To restore',
    },
    advice: {
      none: 'Your photos exist only on this phone until you back up.',
      current: 'The backup has all your saved work.',
      outdated: 'Back up again to be sure that it has your latest work.',
      rebuilt: 'The notebook has been rebuilt since. Restore this backup to get your notes, values and missions back.',
    },
    pendingPhotos_one: '{{count}} photo to back up',
    pendingPhotos_other: '{{count}} photos to back up',
    pendingChanges_one: '{{count}} change to back up',
    pendingChanges_other: '{{count}} changes to back up',
    damagedFiles_one: '{{count}} file is missing or damaged. Check the backup to see which.',
    damagedFiles_other: '{{count}} files are missing or damaged. Check the backup to see which.',
    checked: 'Checked {{time}}',
  },
  progress: {
    backingUp: 'Backing up',
    searching: 'Looking for backups',
    checking: 'Checking the backup',
  },
  backupResult: {
    title: 'Backup complete',
    partialTitle: 'Backed up, with missing files',
    content_one: 'The backup holds {{count}} photo (trash included), with your missions, templates and settings.',
    content_other: 'The backup holds {{count}} photos (trash included), with your missions, templates and settings.',
    copiedSize: 'Copied this time: {{size}}.',
    repairable_one:
      '{{count}} original is damaged on this phone, and intact on the drive. Restore the backup to repair it.',
    repairable_other:
      '{{count}} originals are damaged on this phone, and intact on the drive. Restore the backup to repair them.',
    absentImages_one:
      'The images of {{count}} photo are not on this drive: they are on the one you used to free up space. Keep it.',
    absentImages_other:
      'The images of {{count}} photos are not on this drive: they are on the one you used to free up space. Keep it.',
    newerRows: 'The drive has work that this phone lacks. It was kept: restore the backup to get it.',
    ejectAdvice: 'If your phone offers to eject the drive, do so before you unplug it.',
  },
  choice: {
    title: 'Which backup?',
    message: 'This folder holds backups from several phones or installations of Jalon.',
    thisPhone: 'This phone',
    otherPhone: 'Phone {{installationId}}',
    retained: 'Earlier versions',
    damaged: 'Damaged',
    incomplete: 'Never finished',
    newerFormat: 'Needs a newer Jalon',
  },
  fallback: 'The latest backup is damaged. This is an earlier one, so it doesn’t have the most recent work.',
  checkResult: {
    title: 'The backup is intact',
    repairedTitle: 'The backup was repaired',
    damagedTitle: 'The backup is damaged',
    filesRead_one: '{{count}} file of this backup ({{time}}) was read.',
    filesRead_other: '{{count}} files of this backup ({{time}}) were read.',
    repaired_one: '{{count}} damaged copy was replaced with this phone’s file.',
    repaired_other: '{{count}} damaged copies were replaced with this phone’s files.',
    advice: 'This drive may be failing. Back up to another one too.',
  },
  damagedFiles: {
    onPhone_one: '{{count}} file is missing or damaged, and was not copied:',
    onPhone_other: '{{count}} files are missing or damaged, and were not copied:',
    inBackup_one: '{{count}} file is missing or damaged in the backup:',
    inBackup_other: '{{count}} files are missing or damaged in the backup:',
    item: '{{fileName}} of photo {{photo}}',
    more_one: 'and {{count}} more',
    more_other: 'and {{count}} more',
  },
  errors: {
    writeFailed:
      'The backup couldn’t be written. Check that the drive is connected, unlocked and not full, then try again. Earlier backups are intact.',
    readFailed:
      'The backup couldn’t be read. Check that the drive is connected, then restore again: it continues where it stopped.',
    checkFailed: 'The backup couldn’t be checked. Make sure that the drive is connected and unlocked, then try again.',
    unverified: 'The new backup couldn’t be read back, so it can’t be trusted. Back up to another drive.',
    unsupportedLocation:
      'This location doesn’t keep file names, so the backup couldn’t be restored from it. Choose a folder on a USB drive or an SD card.',
    otherInstallation: 'This folder is another phone’s backup. Choose the folder that contains it.',
    notFound:
      'There is no Jalon backup in this folder. On the USB drive or SD card, choose the folder whose name starts with “Jalon-backup”.',
    incomplete: 'This backup was interrupted before it finished. Back up again from the phone that made it.',
    damaged: 'This backup is damaged and can’t be restored. Nothing was changed on this phone. Try another copy.',
    newerFormat: 'This backup was made by a newer version of Jalon. Update Jalon on this phone, then try again.',
  },
};
