import { useSelector } from 'react-redux';
import { selectLiveSession } from '../store/live/liveSlice';

/** Returns `getValue(session)` for the live session, and re-renders only when that value changes. */
export const useSessionValue = (getValue) => useSelector((state) => getValue(selectLiveSession(state)));
