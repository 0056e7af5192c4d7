export const dictation = {
  title: 'Dictate',
  stop: 'Stop',
  listening: 'Listening, on this phone only',
  prompt: 'Speak now…',
  nothingHeard: 'Nothing was heard. Try again, closer to the phone.',
  failed: 'Dictation stopped unexpectedly. Another app may be using the microphone. Try again.',
  noteFull: 'The note is limited to {{maxLength}} characters. This part didn’t fit: “{{overflowText}}”',
  unavailableTitle: 'Dictation unavailable',
  privacyNotice: 'Jalon never sends your voice online. You can record a voice note instead.',
  unavailable: {
    systemTooOld: 'Offline dictation needs Android 13 or later.',
    noOnDeviceRecognizer: 'This phone doesn’t offer offline speech recognition.',
    languageNotInstalled:
      'Offline English isn’t installed. Turn on dictation and download the language in the phone’s settings.',
    notDefaultLocale:
      'Offline dictation needs the iPhone set to English with a matching region, such as English (UK) and United Kingdom.',
  },
};
