import { BASE_CONFIG } from '../support/baseConfig.js';

const DEVICES = {
  small: { viewport: { width: 360, height: 640 }, deviceScaleFactor: 2, insets: { top: 24, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1, insets: { top: 24, bottom: 20 } },
};

const projects = Object.entries(DEVICES).flatMap(([deviceName, device]) =>
  ['light', 'dark'].map((colorScheme) => ({ name: `${deviceName}-${colorScheme}`, use: { ...device, colorScheme } }))
);

export default { ...BASE_CONFIG, testMatch: '*.screens.js', projects };
