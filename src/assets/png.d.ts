/** Metro resolves an image import to an asset id. Code that Vite bundles appends ?url to get a URL. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
