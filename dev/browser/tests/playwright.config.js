export { BASE_CONFIG as default } from '../support/baseConfig.js';
