export const createEvent = (type, at, value = null) => ({ at, type, value });

export const createCompressions = (offsetsMs, rate = null) => offsetsMs.map((at) => createEvent('compression', at, rate));

/** Returns `count` compressions, 500 ms apart, that all have the stored rate `rate`. */
export const createRun = (startAt, count, rate = 120) =>
  Array.from({ length: count }, (_, index) => createEvent('compression', startAt + index * 500, rate));

export const createPacedEvent = (at, endAt, fields) => ({ at, type: 'paced', value: 1, endAt, stretchAt: at, isCycle: false, ...fields });
