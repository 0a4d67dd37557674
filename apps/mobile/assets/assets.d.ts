declare module '*.wav' {
  /** The id under which Metro registers the file. */
  const assetId: number;
  export default assetId;
}
