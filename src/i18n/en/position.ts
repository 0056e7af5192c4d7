export const position = {
  accuracyClass: { good: 'Good', fair: 'Fair', poor: 'Poor', none: 'No fix' },
  azimuthSuffix: { true: 'T', magnetic: 'M' },
  azimuthReference: { true: 'true north', magnetic: 'magnetic north' },
  externalAccuracy: '{{accuracy}} external',
  externalGps: 'External GPS',
  altitude: 'Altitude {{altitude}}',
  searching: 'Searching for GPS…',
  noFixYet: 'No position yet. Check that location is on, and move into the open.',
  locationOff: "Location off – photos won't be geotagged",
  turnOnLocation: 'Turn on location',
  approximate: 'Location is only approximate. Allow precise location for Jalon.',
};
