export const missionLayers = {
  title: 'Lines and areas',
  none: 'No lines or areas yet',
  introduction:
    'Show cables, ducts or zones on the map, from a GeoJSON, KML, KMZ or GPX file, a shapefile or a GeoPackage.',
  manage: 'Manage lines and areas',
  add: 'Add from a file',
  adding: 'Adding the layers…',
  chooseTitle: 'Which layers?',
  addChosen: 'Add',
  featureCount_one: '{{count}} line or area',
  featureCount_other: '{{count}} lines or areas',
  alreadyAdded_one: '{{count}} layer was already in this mission, and was not added again.',
  alreadyAdded_other: '{{count}} layers were already in this mission, and were not added again.',
  noShapesTitle: 'Nothing to add',
  noShapesMessage: 'This file has no line or area. To visit its points, import it as a mission.',
  tooLarge:
    'A mission’s layers can hold {{maxFeatureCount, number}} lines or areas and {{maxVertexCount, number}} vertices in all, and these would exceed that. Delete a layer, or ask for a file limited to your area.',
  deleteTitle: 'Delete this layer?',
  deleteMessage: '“{{name}}” will be removed from this mission. To get it back, you will need its file.',
  notDrawn_one: '{{count}} layer of an older mission is not drawn. Choose that mission to see it.',
  notDrawn_other: '{{count}} layers of older missions are not drawn. Choose a mission to see its own.',
  noAttributes: 'The file gives no details for it.',
};
