export const photoFiles = {
  damaged: 'The original is damaged. Its stamped copy is kept, and is the one that is shared and exported.',
  damagedAndOutdated:
    'The original is damaged. Its last stamped copy is shared and exported, without your latest changes.',
  damagedAndUnstamped: 'The original is damaged, and has no stamped copy. Restore a backup, or take the photo again.',
  freed: 'Only the thumbnail is on this phone. The images are in the backup “{{location}}”.',
  damagedError:
    'The original of photo {{photo}} is missing or damaged. Its note and values are kept. Restore a backup, or take it again if you can.',
  freedError:
    'The images of photo {{photo}} were removed to free space. They are in the backup “{{location}}”: restore it to get them back.',
};
