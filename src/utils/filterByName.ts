import { normalizeSearchText } from '@/utils/text';

/** Keeps the items whose name contains every word of `searchText`, ignoring case and accents. */
export const filterByName = <Item extends { name: string }>(items: Item[], searchText: string): Item[] => {
  const query = normalizeSearchText(searchText);
  if (query === '') return items;
  const words = query.split(' ');
  return items.filter((item) => {
    const name = normalizeSearchText(item.name);
    return words.every((word) => name.includes(word));
  });
};
