import { normalizeSearchText, splitSearchTerms } from './text';

/** Keeps the items whose name contains every term of `searchText`, ignoring case and accents. */
export const filterByName = <Item extends { name: string }>(items: Item[], searchText: string): Item[] => {
  const terms = splitSearchTerms(searchText);
  if (terms.length === 0) return items;
  return items.filter((item) => {
    const name = normalizeSearchText(item.name);
    return terms.every((term) => name.includes(term));
  });
};
