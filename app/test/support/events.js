export const createEvent = (type, at, value = null) => ({ at, type, value });

export const createCompressions = (offsetsMs, rate = null) => offsetsMs.map((at) => createEvent('compression', at, rate));
