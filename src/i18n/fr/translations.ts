import { annotation } from './annotation';
import { backup } from './backup';
import { capture } from './capture';
import { common, errors, tabs } from './common';
import { compass } from './compass';
import { dates } from './dates';
import { delivery } from './delivery';
import { dictation } from './dictation';
import { exporting } from './exporting';
import { guidance } from './guidance';
import { library } from './library';
import { listedValues } from './listedValues';
import { map } from './map';
import { mapFiles } from './mapFiles';
import { measurement } from './measurement';
import { missionLayers } from './missionLayers';
import { missions } from './missions';
import { missionUpdate } from './missionUpdate';
import { note } from './note';
import { photo } from './photo';
import { photoFiles } from './photoFiles';
import { point } from './point';
import { position } from './position';
import { rebuild } from './rebuild';
import { report } from './report';
import { restore } from './restore';
import { routeImport } from './routeImport';
import { scanner } from './scanner';
import { settings } from './settings';
import { spans } from './spans';
import { storage } from './storage';
import { templates } from './templates';
import { trash } from './trash';
import { voice } from './voice';

export const frenchTranslations = {
  annotation,
  backup,
  capture,
  common,
  compass,
  dates,
  delivery,
  dictation,
  errors,
  exporting,
  guidance,
  library,
  listedValues,
  map,
  mapFiles,
  measurement,
  missionLayers,
  missions,
  missionUpdate,
  note,
  photo,
  photoFiles,
  point,
  position,
  rebuild,
  report,
  restore,
  routeImport,
  scanner,
  settings,
  spans,
  storage,
  tabs,
  templates,
  trash,
  voice,
};
