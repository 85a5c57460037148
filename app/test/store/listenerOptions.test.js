import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createTaskListener } from '../../src/store/listenerOptions';

it('stops a task that ends itself while it starts', () => {
  const stopTask = jest.fn();
  const startTask = (dispatch) => {
    dispatch({ type: 'stop' });
    return stopTask;
  };
  const { middleware, startListening } = createListenerMiddleware();
  startListening(createTaskListener((state) => state.isActive, startTask));
  const store = configureStore({ reducer: (_state, action) => ({ isActive: action.type === 'start' }), middleware: () => [middleware] });

  store.dispatch({ type: 'start' });

  expect(stopTask).toHaveBeenCalledTimes(1);
});
