import path from 'node:path';

export const DEV_DIRECTORY = import.meta.dirname;
export const APP_DIRECTORY = path.join(DEV_DIRECTORY, '../app');

/** Git ignores this directory. */
export const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'output');
