export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  loading: 'Loading',
  openSettings: 'Open settings',
  retry: 'Try again',
  save: 'Save',
  share: 'Share',
  undo: 'Undo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  yes: 'Yes',
  no: 'No',
  today: 'Today',
  yesterday: 'Yesterday',
  megabytes: '{{size}} MB',
  gigabytes: '{{size}} GB',
  unsavedTitle: 'Save before leaving?',
  keepEditing: 'Keep editing',
  search: 'Search',
  choose: 'Choose…',
  noMatchTitle: 'Nothing matches',
  noMatchMessage: 'Check the name, or type only a part of it.',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
};

export const tabs = {
  Capture: 'Capture',
  Library: 'Library',
  Map: 'Map',
  Missions: 'Missions',
  Settings: 'Settings',
};

export const errors = {
  title: 'That didn’t work',
  unexpected: 'Something unexpected happened. Your saved work is safe. Try again.',
  storageFull: 'The phone’s storage is full. Free some space, then try again.',
  notEnoughSpace: 'This needs {{requiredSize}}, and the phone has {{freeSize}} free. Free some space, then try again.',
  unreadableImage: 'The image of photo {{photo}} can’t be read. Its file and note are kept. Take it again if you can.',
  missingFile:
    'The file {{fileName}} of photo {{photo}} is missing from this phone. Take the photo again if you can, or move it to the trash to continue without it.',
  loadFailedTitle: 'This can’t be shown',
  crashTitle: 'Jalon ran into a problem',
  startupTitle: 'Jalon can’t open its notebook',
  startupMessage:
    'Your photos have not been touched. Check that the phone has free space, then try again. Do not uninstall Jalon: that would erase them.',
};
