const DRAG_STEP_COUNT = 6;
/** Chromium treats a finger that lifts in motion as a fling, and then sends no click for the next tap. */
const DRAG_END_DELAY_MS = 120;

function interpolatePoints(from, to) {
  return Array.from({ length: DRAG_STEP_COUNT }, (_, index) => {
    const ratio = (index + 1) / DRAG_STEP_COUNT;
    return { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
  });
}

/** Touches the visible plan with real touch events. Positions are [x, y] in plan metres. */
export class CanvasDriver {
  constructor(page) {
    this.page = page;
  }

  async sendTouch(type, touchPoints) {
    this.cdpSession ??= await this.page.context().newCDPSession(this.page);
    await this.cdpSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: touchPoints.map((point, id) => ({ ...point, id })),
    });
  }

  /** Sends a touch event and waits for the next frame. */
  async dispatchTouch(type, touchPoints) {
    await this.sendTouch(type, touchPoints);
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
  }

  /** Waits until the plan has stopped moving, and returns where its origin lies and its zoom. */
  getViewport() {
    return this.page
      .getByTestId('plan-viewport')
      .filter({ visible: true })
      .last()
      .evaluate(async (group) => {
        const readViewport = () => {
          const { a, e, f } = group.getScreenCTM();
          return { left: e, top: f, pointsPerMeter: a * 100 };
        };
        for (let stillFrameCount = 0; stillFrameCount < 5;) {
          const previousViewport = JSON.stringify(readViewport());
          await new Promise(requestAnimationFrame);
          stillFrameCount = JSON.stringify(readViewport()) === previousViewport ? stillFrameCount + 1 : 0;
        }
        return readViewport();
      });
  }

  async toScreenPoint([x, y]) {
    const { left, top, pointsPerMeter } = await this.getViewport();
    return { x: left + x * pointsPerMeter, y: top + y * pointsPerMeter };
  }

  async press(position) {
    await this.page.getByRole('dialog').waitFor({ state: 'hidden' });
    this.touchPoint = await this.toScreenPoint(position);
    await this.dispatchTouch('touchStart', [this.touchPoint]);
  }

  async moveTo(position) {
    for (const point of interpolatePoints(this.touchPoint, await this.toScreenPoint(position))) {
      this.touchPoint = point;
      await this.dispatchTouch('touchMove', [point]);
    }
    await this.page.waitForTimeout(DRAG_END_DELAY_MS);
  }

  release() {
    return this.dispatchTouch('touchEnd', []);
  }

  async tap(position) {
    await this.press(position);
    await this.release();
  }

  async drag(from, to) {
    await this.press(from);
    await this.moveTo(to);
    await this.release();
  }

  /** Spreads two fingers around `position` and leaves them down. */
  async spreadFingers(position, zoomFactor) {
    const { x, y } = await this.toScreenPoint(position);
    const getTouchPoints = (radius) => [
      { x: x - radius, y },
      { x: x + radius, y },
    ];
    await this.dispatchTouch('touchStart', getTouchPoints(40));
    for (const { x: radius } of interpolatePoints({ x: 40, y }, { x: 40 * zoomFactor, y })) {
      await this.dispatchTouch('touchMove', getTouchPoints(radius));
    }
  }

  async pinch(position, zoomFactor) {
    await this.spreadFingers(position, zoomFactor);
    await this.release();
  }
}
