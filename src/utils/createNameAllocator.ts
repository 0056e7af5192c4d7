interface NameAllocator {
  isAllocated: (name: string) => boolean;
  /** Returns `name` if it is unused, or else `name` with the lowest unused suffix, starting at `-2`. */
  allocateName: (name: string) => string;
}

/** Allocates names that are unique ignoring case. */
export const createNameAllocator = (): NameAllocator => {
  const lowercaseNames = new Set<string>();
  const isAllocated = (name: string): boolean => lowercaseNames.has(name.toLowerCase());

  return {
    isAllocated,
    allocateName: (name) => {
      let uniqueName = name;
      for (let suffix = 2; isAllocated(uniqueName); suffix += 1) uniqueName = `${name}-${suffix}`;
      lowercaseNames.add(uniqueName.toLowerCase());
      return uniqueName;
    },
  };
};
