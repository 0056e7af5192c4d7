export const guidance = {
  guideMe: 'Guide me',
  showOnMap: 'Show on map',
  driveThere: 'Drive there',
  noNavigationApp: 'This phone has no navigation app. Install one, then try again.',
  status: {
    searching: 'Waiting for your position. It needs location on and a view of the sky.',
    arrived: 'You have arrived. The point is within the GPS error: look around you.',
    uncertain: 'The point is within the GPS error. Wait in the open for a better position.',
  },
  noCompass: 'No compass. Head {{bearing}} from true north.',
  uncalibrated: 'Head {{bearing}} from true north. For the arrow, move the phone in a figure of eight.',
  direction: {
    ahead: 'Straight ahead',
    aheadRight: 'Ahead, to the right',
    right: 'To your right',
    behindRight: 'Behind, to the right',
    behind: 'Behind you',
    behindLeft: 'Behind, to the left',
    left: 'To your left',
    aheadLeft: 'Ahead, to the left',
  },
};
