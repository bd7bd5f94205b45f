/** Metro resolves a model file to an asset ID; `tflite` is in `resolver.assetExts`. */
declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}
