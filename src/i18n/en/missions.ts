// SKELETON
export const missions = {
  shootHere: 'Shoot here',
  pointStatus: { pending: 'To visit', done: 'Done', inaccessible: 'Inaccessible', notFound: 'Not found' },
};
