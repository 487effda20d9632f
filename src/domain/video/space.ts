import { secondsOf, type Timeline } from './timeline';

const MEGABYTE = 1_000_000;

/** An export stops before it takes the room that the journal needs to save. */
export const RESERVED_BYTES = 20 * MEGABYTE;

/** Generous: stills and video both come to well under this. */
export const bytesToExport = (timeline: Timeline): number =>
  RESERVED_BYTES + (timeline.length + secondsOf(timeline)) * MEGABYTE;
