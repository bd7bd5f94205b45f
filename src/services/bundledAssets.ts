export interface BundledAssets {
  /** `assetId` is the value of an imported asset, such as a Markdown file. */
  readText(assetId: number): Promise<string>;
}
