export const storage = {
  title: 'Storage',
  caption: 'See what takes space, and free some',
  freeSpace: '{{size}} free',
  usedSpace: 'Jalon’s photos take {{size}}.',
  badge: { low: 'Low', enough: 'Enough' },
  hint: 'Free up space backs up to a USB drive or an SD card, checks the copies, then removes the full-size images from the phone. Notes, values and thumbnails stay.',
  emptyTitle: 'No photos yet',
  emptyMessage: 'The size of each mission appears here.',
  noMission: 'Without a mission',
  trash: 'Trash',
  unexported_one: '{{count}} not exported',
  unexported_other: '{{count}} not exported',
  exported: 'Exported',
  freed_one: '{{count}} on the drive',
  freed_other: '{{count}} on the drive',
  freedLocation: 'Their images are in “{{location}}”.',
  freeUp: 'Free up space',
  freeUpShort: 'Free up space',
  freeUpMission: 'Free up space: {{name}}',
  restoreImages: 'Restore the images',
  checking: 'Backing up and checking',
  removing: 'Freeing up space',
  confirmTitle: 'Free up {{size}}?',
  confirmMessage_one:
    'The images of {{count}} photo are in the backup “{{location}}”, and have been checked. The drive will hold the only copy: keep it safe.',
  confirmMessage_other:
    'The images of {{count}} photos are in the backup “{{location}}”, and have been checked. The drive will hold the only copy: keep it safe.',
  unexportedWarning_one:
    '{{count}} of them has not been exported. To export it, you will have to restore the backup first.',
  unexportedWarning_other:
    '{{count}} of them have not been exported. To export them, you will have to restore the backup first.',
  skipped_one:
    '{{count}} photo stays on the phone: it is not saved or not stamped yet, or one of its copies is damaged.',
  skipped_other:
    '{{count}} photos stay on the phone: they are not saved or not stamped yet, or one of their copies is damaged.',
  confirm: 'Remove from the phone',
  nothingTitle: 'Nothing can be removed',
  done: '{{size}} freed. Eject the drive before you unplug it.',
};
