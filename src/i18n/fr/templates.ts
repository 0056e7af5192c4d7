// SKELETON
import type * as english from '../en/templates';

export const templates: typeof english.templates = {
  title: 'Modèles',
};
