import { z } from 'zod';

// These types are stored as their index, so the list never changes. Every other type is stored by name.
const INDEXED_TYPES = ['compression', 'cycle_end', 'breaths_done', 'pause', 'resume', 'aed_arrived', 'aed_analyse', 'shock', 'end'];

const storedTypeSchema = z.union([z.int().min(0).lt(INDEXED_TYPES.length), z.string()]);

export const encodedEventsSchema = z.array(z.tuple([z.number(), storedTypeSchema, z.number().nullable(), z.looseObject({}).optional()]));

const encodeEvent = ({ at, type, value, ...otherFields }) => {
  const storedType = INDEXED_TYPES.includes(type) ? INDEXED_TYPES.indexOf(type) : type;
  return Object.keys(otherFields).length === 0 ? [at, storedType, value] : [at, storedType, value, otherFields];
};

const decodeEvent = ([at, storedType, value, otherFields]) => {
  const type = typeof storedType === 'number' ? INDEXED_TYPES[storedType] : storedType;
  return { at, type, value, ...otherFields };
};

/** Encodes each event as `[at, type, value]`, followed by an object of its other fields if it has any. */
export const encodeEvents = (events) => events.map(encodeEvent);

export const decodeEvents = (tuples) => tuples.map(decodeEvent);
