import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../../paths.js';
import { AppPage } from '../support/AppPage.js';
import { test as appTest } from '../support/fixtures.js';

const START_TIME_MS = Date.parse('2027-01-07T09:36:00Z');
const SCREEN_CHANGE_DURATION_MS = 500;
const SETTLE_DURATION_MS = 300;

/** Runs in the page. A lazy image outside the viewport would never finish decoding. */
const waitForAssets = () => {
  const images = [...document.images];
  images.forEach((image) => (image.loading = 'eager'));
  return Promise.allSettled([document.fonts.ready, ...images.map((image) => image.decode())]);
};

/** An AppPage on a simulated clock. */
class ScreenshotPage extends AppPage {
  constructor(page, servers, outputDirectory) {
    super(page, servers);
    this.outputDirectory = outputDirectory;
  }

  /** The clock stops before the session starts, so that counts and rates are the same on every run. */
  async completeSetup(setup) {
    await this.page.clock.pauseAt(START_TIME_MS + 120000);
    await super.completeSetup(setup);
    await this.waitForScreenChange();
  }

  waitForScreenChange() {
    return this.page.clock.runFor(SCREEN_CHANGE_DURATION_MS);
  }

  tapAtRate(tapCount, ratePerMinute = 112) {
    return this.tapPad(tapCount, () => this.page.clock.fastForward(Math.round(60000 / ratePerMinute)));
  }

  /** Makes a method of a service throw, or never settle if `behavior` is 'hang'. */
  simulateServiceFailure(serviceName, methodName, behavior = 'throw') {
    const replaceMethod = (options) => {
      window.previewServices[options.serviceName][options.methodName] = () => {
        if (options.behavior === 'hang') return new Promise(() => {});
        throw new Error(`Simulated failure of ${options.methodName}`);
      };
    };
    return this.page.evaluate(replaceMethod, { serviceName, methodName, behavior });
  }

  async capture(name) {
    await this.page.clock.runFor(SETTLE_DURATION_MS);
    await this.page.evaluate(waitForAssets);
    await this.page.clock.runFor(50);
    await this.page.screenshot({ path: path.join(this.outputDirectory, `${name}.png`), animations: 'disabled' });
  }

  async captureScrolledTo(text, name) {
    await this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center', container: 'nearest' }));
    await this.capture(name);
  }
}

export const test = appTest.extend({
  fontScale: [1, { option: true }],
  insets: [{}, { option: true }],

  app: async ({ context, fontScale, insets, page, servers }, provide, { project }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.clock.install({ time: START_TIME_MS });
    const url = `${servers.url}&fontScale=${fontScale}`;
    const outputDirectory = path.join(OUTPUT_DIRECTORY, 'screenshots', project.name);
    await provide(new ScreenshotPage(page, { ...servers, url }, outputDirectory));
  },
});
