export const capture = {
  takePhoto: 'Take photo',
  lastPhoto: 'Last photo',
  torch: 'Torch',
  cameraDeniedTitle: 'Jalon needs the camera',
  cameraDeniedMessage: 'Camera access is off. Allow it in the phone’s settings to take photos and scan labels.',
  cameraFailedTitle: 'The camera didn’t start',
  cameraFailedMessage: 'Another app may be using it. Close that app, then try again.',
  pictureFailed: 'The camera didn’t take the photo. Try again.',
  notStoredTitle: 'The photo isn’t saved yet',
  discardPhoto: 'Discard photo',
  finishSeriesFirst: 'Finish the current photo series before changing point.',
  lowStorage: 'Storage is low: {{freeSize}} left. Export your photos, then free some space.',
};
