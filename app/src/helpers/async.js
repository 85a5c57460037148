/** Returns a function that runs asynchronous tasks one at a time, in call order, and returns each task's promise. */
export const createSerialQueue = () => {
  let lastTaskPromise = Promise.resolve();
  return (task) => {
    const result = lastTaskPromise.then(task);
    // The caller receives a rejection through `result`.
    lastTaskPromise = result.catch(() => {});
    return result;
  };
};

/** Settles like `promise`, or resolves with null after `timeoutMs`. */
export const awaitWithTimeout = (promise, timeoutMs) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
