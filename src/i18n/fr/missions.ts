// SKELETON
import type * as english from '../en/missions';

export const missions: typeof english.missions = {
  shootHere: 'Photo ici',
  pointStatus: { pending: 'À visiter', done: 'Relevé', inaccessible: 'Inaccessible', notFound: 'Introuvable' },
};
