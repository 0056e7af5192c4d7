// SKELETON
import type * as english from '../en/scanner';

export const scanner: typeof english.scanner = {
  title: 'Scanner',
};
