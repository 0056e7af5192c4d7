export const missionLayers = {
  title: 'Lines and areas',
  none: 'No lines or areas yet',
  introduction:
    'Show cables, ducts or zones on the map, from a GeoJSON, KML, KMZ or GPX file, a shapefile or a GeoPackage.',
  manage: 'Manage lines and areas',
  add: 'Add from a file',
  reading: 'Reading the file…',
  adding: 'Adding the layers…',
  chooseTitle: 'Which layers?',
  addChosen: 'Add',
  featureCount_one: '{{count}} line or area',
  featureCount_other: '{{count}} lines or areas',
  noShapesTitle: 'Nothing to add',
  noShapesMessage: 'This file has no line or area. To visit its points, import it as a mission.',
  tooLarge:
    'A mission’s layers can hold {{maxFeatureCount}} lines or areas and {{maxVertexCount}} vertices in all, and these would exceed that. Delete a layer, or ask for a file limited to your area.',
  deleteTitle: 'Delete this layer?',
  deleteMessage: '“{{name}}” will be removed from this mission. To get it back, you will need its file.',
  notDrawn_one: '{{count}} layer of an older mission is not drawn. Choose that mission to see it.',
  notDrawn_other: '{{count}} layers of older missions are not drawn. Choose a mission to see its own.',
  noAttributes: 'The file gives no details for it.',
};
