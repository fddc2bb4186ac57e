// Metro turns each imported asset file into a module that expo-asset and expo-image accept.
declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}
declare module '*.webp' {
  const assetModule: number;
  export default assetModule;
}
declare module '*.usdz' {
  const assetModule: number;
  export default assetModule;
}
declare module '*.splat' {
  const assetModule: number;
  export default assetModule;
}
