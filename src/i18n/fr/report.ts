// SKELETON
import type * as english from '../en/report';

export const report: typeof english.report = {
  title: 'Rapport',
};
