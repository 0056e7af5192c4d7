export const getFileName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
