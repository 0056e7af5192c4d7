declare module '*.wasm' {
  const assetModuleId: number;
  export default assetModuleId;
}
