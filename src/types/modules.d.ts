declare module '*.sql' {
  const statements: string;
  export default statements;
}

declare module '*.bin' {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module '*.zip' {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module '*.ttf' {
  const assetModuleId: number;
  export default assetModuleId;
}
