interface NameAllocator {
  isAllocated: (name: string) => boolean;
  /** Returns `name` if it is unused, or else `name` with the lowest unused suffix, starting at `-2`. */
  allocateName: (name: string) => string;
}

/** Allocates names that are unique ignoring case. */
export const createNameAllocator = (): NameAllocator => {
  // Resuming from the last suffix keeps the cost linear when many names are equal.
  const lastSuffixByName = new Map<string, number>();
  const isAllocated = (name: string): boolean => lastSuffixByName.has(name.toLowerCase());

  return {
    isAllocated,
    allocateName: (name) => {
      let suffix = lastSuffixByName.get(name.toLowerCase()) ?? 1;
      let uniqueName = name;
      while (isAllocated(uniqueName)) {
        suffix += 1;
        uniqueName = `${name}-${suffix}`;
      }
      lastSuffixByName.set(uniqueName.toLowerCase(), 1);
      lastSuffixByName.set(name.toLowerCase(), suffix);
      return uniqueName;
    },
  };
};
