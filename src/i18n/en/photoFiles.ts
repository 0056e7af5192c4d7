export const photoFiles = {
  damagedError:
    'The original of photo {{photo}} is missing or damaged. Its note and values are kept. Restore a backup, or take it again if you can.',
  freedError:
    'The images of photo {{photo}} were removed to free space. They are in the backup “{{location}}”: restore it to get them back.',
};
