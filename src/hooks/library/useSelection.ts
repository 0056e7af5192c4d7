import { useState } from 'react';

interface Selection<Item> {
  /** By id. */
  selectedItems: ReadonlyMap<string, Item>;
  /** Deselects `items` if all of them are selected, and otherwise selects them. */
  toggleItems: (items: Item[]) => void;
  replaceItems: (items: Item[]) => void;
}

export const useSelection = <Item extends { id: string }>(): Selection<Item> => {
  const [selectedItems, setSelectedItems] = useState<ReadonlyMap<string, Item>>(new Map());

  const toggleItems = (items: Item[]): void =>
    setSelectedItems((previousItems) => {
      const nextItems = new Map(previousItems);
      if (items.every(({ id }) => previousItems.has(id))) items.forEach(({ id }) => nextItems.delete(id));
      else items.forEach((item) => nextItems.set(item.id, item));
      return nextItems;
    });

  return {
    selectedItems,
    toggleItems,
    replaceItems: (items) => setSelectedItems(new Map(items.map((item) => [item.id, item]))),
  };
};
