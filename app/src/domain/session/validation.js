import { PROTOCOLS } from '../../config/protocols';
import { createSession } from './lifecycle';

const TEMPLATE_OPTIONS = { id: '', startedAt: '', ageGroup: 'adult', rescuers: 1, isPractice: false, inputMode: 'tap', viewMode: 'guided' };

/** A null in `template` matches any defined value. */
const hasSameShape = (value, template) => {
  if (template === null) return value !== undefined;
  if (value === null || typeof value !== typeof template) return false;
  return typeof template !== 'object' || Object.keys(template).every((key) => hasSameShape(value[key], template[key]));
};

/** Returns true if the stored `value` has every field of a live session, so that the session rules can run on it. */
export const isLiveSession = (value) =>
  hasSameShape(value, createSession(TEMPLATE_OPTIONS)) &&
  Object.hasOwn(PROTOCOLS, value.ageGroup) &&
  Number.isFinite(Date.parse(value.startedAt));
