/** Calls `action` for each of `items` in order, even after a failure, then rejects with the first error. */
export const attemptEach = async <Item>(items: Item[], action: (item: Item) => unknown): Promise<void> => {
  const errors: unknown[] = [];
  for (const item of items) {
    try {
      await action(item);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
};
