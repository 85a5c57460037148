/** Returns listener options that call `onChange(value, listenerApi)` whenever the result of `selectValue` changes. */
export const createChangeListener = (selectValue, onChange) => ({
  predicate: (_action, state, previousState) => selectValue(state) !== selectValue(previousState),
  effect: (_action, listenerApi) => onChange(selectValue(listenerApi.getState()), listenerApi),
});

/** Returns listener options that run a task while `selectIsActive` is true. `startTask(dispatch)` returns the task's stop function. */
export const createTaskListener = (selectIsActive, startTask) => {
  let stopTask = null;

  const stopCurrentTask = () => {
    stopTask?.();
    stopTask = null;
  };

  return createChangeListener(selectIsActive, (isActive, { dispatch, getState }) => {
    stopCurrentTask();
    if (isActive) stopTask = startTask(dispatch);
    // An action that `startTask` dispatches can end the task before its stop function exists.
    if (!selectIsActive(getState())) stopCurrentTask();
  });
};
