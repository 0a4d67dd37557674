import { difference, orderBy, partition } from 'es-toolkit';
import { type Corner, isReversal, isSharp, isStreetChange } from './findCorners';

const MAX_TURNS_PER_KILOMETER = 7;
export const MIN_NAMED_SHARE = 0.7;
/** Between short streets, a lesser angle still feels like walking straight on. */
const MIN_SHORT_STREET_DEGREES = 50;
const MIN_LONG_STRETCH_METERS = 35;
const MIN_BLOCK_METERS = 80;

export interface NamedCorner extends Corner {
  sightName: string | null;
}

function getShorterStretchMeters({ before, after }: Corner): number {
  return Math.min(before.lengthMeters, after.lengthMeters);
}

function joinsLongStretches(corner: Corner): boolean {
  return getShorterStretchMeters(corner) >= MIN_LONG_STRETCH_METERS;
}

function isMajor(corner: Corner): boolean {
  return isSharp(corner) && joinsLongStretches(corner);
}

/** Needs a turn even where the name stays, as around a square. */
function isBlockCorner(corner: Corner): boolean {
  return corner.isAtJunction && isSharp(corner) && getShorterStretchMeters(corner) >= MIN_BLOCK_METERS;
}

function isRequired(corner: Corner): boolean {
  if (isReversal(corner)) return joinsLongStretches(corner);
  if (!isStreetChange(corner)) return isBlockCorner(corner);
  return joinsLongStretches(corner) || Math.abs(corner.angleDegrees) >= MIN_SHORT_STREET_DEGREES;
}

function isNamed({ sightName, after }: NamedCorner): boolean {
  return sightName !== null || after.streetName !== null;
}

function getImportance(corner: Corner): number {
  return Math.abs(corner.angleDegrees) * getShorterStretchMeters(corner);
}

/** Returns the corners that may be left out, most important first. */
function rankOptionalCorners(corners: NamedCorner[]): NamedCorner[] {
  const optionalCorners = corners.filter((corner) => !isRequired(corner));
  return orderBy(optionalCorners, [isMajor, isStreetChange, 'isAtJunction', getImportance], ['desc']);
}

export function getMaxTurnCount(distanceMeters: number): number {
  return (MAX_TURNS_PER_KILOMETER * distanceMeters) / 1_000;
}

function limitDensity(corners: NamedCorner[], distanceMeters: number): NamedCorner[] {
  const excessCount = corners.length - Math.floor(getMaxTurnCount(distanceMeters));
  return excessCount > 0 ? difference(corners, rankOptionalCorners(corners).slice(-excessCount)) : corners;
}

/** Keeps the major corners of a park, where nothing has a name. */
function limitUnnamedShare(corners: NamedCorner[]): NamedCorner[] {
  const [namedCorners, unnamedCorners] = partition(corners, isNamed);
  const excessCount = corners.length - Math.floor(namedCorners.length / MIN_NAMED_SHARE);
  const minorCorners = rankOptionalCorners(unnamedCorners).filter((corner) => !isMajor(corner));
  return excessCount > 0 ? difference(corners, minorCorners.slice(-excessCount)) : corners;
}

/** Returns every change of street and block corner, and as many others as a listener can take on `distanceMeters`. */
export function selectCorners(corners: NamedCorner[], distanceMeters: number): NamedCorner[] {
  return limitUnnamedShare(limitDensity(corners, distanceMeters));
}
