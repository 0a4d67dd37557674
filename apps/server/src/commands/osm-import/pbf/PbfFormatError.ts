/** The bytes of a file are not a supported OpenStreetMap PBF. */
export class PbfFormatError extends Error {}
