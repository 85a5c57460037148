import { AppPage } from './AppPage.js';

const CONTROL_SELECTOR = '[tabindex="0"]';
const IDLE_DURATION_MS = 1000;
const CLOCK_PAUSE_DELAY_MS = 60000;

/** An AppPage for tests of real touches. Its clock is paused, so the interval between two touches is exact on a busy machine too. */
export class TouchPage extends AppPage {
  constructor(page, servers, devTools) {
    super(page, servers);
    this.devTools = devTools;
  }

  async launch(options) {
    await this.page.clock.install();
    await super.launch(options);
    await this.page.clock.pauseAt(Date.now() + CLOCK_PAUSE_DELAY_MS);
  }

  /** Lets animations finish and earlier touches expire, and returns a point given as fractions of the control's width and height. */
  async getTouchPoint(name, { widthFraction = 0.5, heightFraction = 0.5 } = {}) {
    await this.page.clock.runFor(IDLE_DURATION_MS);
    const control = this.getControl(name);
    await control.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await control.boundingBox();
    return { x: x + widthFraction * width, y: y + heightFraction * height };
  }

  /** Returns the label or text of the enabled control at `point`, or undefined if there is none. */
  getControlNameAt(point) {
    const findName = ([{ x, y }, selector]) => {
      const control = document.elementFromPoint(x, y).closest(selector);
      return control?.ariaLabel ?? control?.textContent;
    };
    return this.page.evaluate(findName, [point, CONTROL_SELECTOR]);
  }

  /** Taps `point`, and then lets `waitMs` pass. */
  async tapPoint({ x, y }, waitMs = 0) {
    // Chromium dispatches a tap's mouse events, the click among them, after it has acknowledged the touch.
    const tap = await this.page.evaluateHandle(() => ({
      mouseEvent: new Promise((resolve) => window.addEventListener('mousemove', resolve, { capture: true, once: true })),
    }));
    await this.page.touchscreen.tap(x, y);
    await tap.evaluate(({ mouseEvent }) => mouseEvent);
    await this.page.clock.runFor(waitMs);
  }

  /** `fingers` are `{ id, x, y }`, and include those that are already down. */
  putFingersDown(...fingers) {
    return this.devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers });
  }

  moveFinger(finger) {
    return this.devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [finger] });
  }

  liftFinger(finger) {
    return this.devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [finger] });
  }
}
