import { useCurrentTime } from './useCurrentTime';
import { useServices } from './useServices';

/** Returns the date formatter. The component re-renders with the current time, so its dates follow midnight and a new time zone. */
export const useDateFormatter = () => {
  const { dateFormatter } = useServices();
  useCurrentTime();
  return dateFormatter;
};
