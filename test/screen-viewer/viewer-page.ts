import {
  expect,
  type CDPSession,
  type Locator,
  type Page,
} from '@playwright/test';
import { decode } from 'jpeg-js';
import {
  getDistance,
  type Point,
  type Rect,
  type Size,
} from '../../src/screen-viewer/geometry';

const MOVE_STEP_COUNT = 8;

/** Drives the Screen Viewer in the preview with real touch events. */
export class ViewerPage {
  readonly status: Locator;
  readonly canvas: Locator;
  readonly picture: Locator;
  private isTouching = false;

  private constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
  ) {
    this.status = page.getByTestId('screen-status');
    this.canvas = page.getByTestId('screen-canvas');
    this.picture = page.getByTestId('screen-picture');
  }

  static async attach(page: Page): Promise<ViewerPage> {
    return new ViewerPage(page, await page.context().newCDPSession(page));
  }

  /** Opens a computer's screen from Devices, and dismisses the one-time gesture sheet. */
  static async open(page: Page, deviceName: string): Promise<ViewerPage> {
    const viewer = await ViewerPage.attach(page);
    await viewer.press(`Screen on ${deviceName}`);
    await viewer.press('Got it');
    await viewer.waitUntilLive();
    return viewer;
  }

  async waitUntilLive(): Promise<void> {
    await expect(this.status).toContainText(' ms');
  }

  async press(buttonName: string | RegExp): Promise<void> {
    await this.page
      .getByRole('button', { name: buttonName, exact: true })
      .click();
  }

  /** Types `text` on the phone's keyboard, and presses its return key. */
  async typeLine(text: string): Promise<void> {
    await this.page.getByLabel('Type on the computer').focus();
    await this.page.keyboard.type(text);
    await this.page.keyboard.press('Enter');
  }

  /** Returns where the whole display is drawn, including the parts that are out of view. */
  async getPictureRect(): Promise<Rect> {
    return (await this.picture.boundingBox())!;
  }

  async toPagePoint(point: Point, display: Size): Promise<Point> {
    const { x, y, width } = await this.getPictureRect();
    const scale = width / display.width;
    return { x: x + point.x * scale, y: y + point.y * scale };
  }

  async getPointerPoint(): Promise<Point> {
    const { x, y } = (await this.page
      .getByTestId('screen-pointer')
      .boundingBox())!;
    return { x, y };
  }

  /** Returns the red, green and blue that the phone shows at `point` of the page. */
  async getColor(point: Point): Promise<number[]> {
    const jpeg = await this.page.screenshot({
      type: 'jpeg',
      quality: 100,
      clip: { ...point, width: 1, height: 1 },
    });
    return [...decode(jpeg).data.subarray(0, 3)];
  }

  /**
   * Each step lists the fingers that are down, and an empty step lifts them. The steps are queued
   * together, so that a loaded machine cannot stretch a tap into a long press.
   */
  async touch(...steps: Point[][]): Promise<void> {
    await Promise.all(
      steps.map(points => {
        const type =
          points.length === 0
            ? 'touchEnd'
            : this.isTouching
              ? 'touchMove'
              : 'touchStart';
        this.isTouching = points.length > 0;
        return this.devTools.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: points.map((point, id) => ({ ...point, id })),
        });
      }),
    );
  }

  async tap(...points: Point[]): Promise<void> {
    await this.touch(points, []);
  }

  /** Puts fingers down at `from`, moves them to `to`, and lifts them. */
  async slide(from: Point[], to: Point[]): Promise<void> {
    await this.touch(...interpolateSteps(from, to), []);
  }

  /** Holds a finger on `point` until the magnifier shows. The finger stays down. */
  async hold(point: Point): Promise<void> {
    await this.touch([point]);
    await expect(this.page.getByTestId('screen-magnifier')).toBeVisible();
  }

  /**
   * Moves the finger that is down at `start` by `step` until `hasArrived`, then lifts it.
   * A window manager misses a drag that ends before it has grabbed the pointer.
   */
  async dragUntil(
    start: Point,
    step: Point,
    hasArrived: () => Promise<boolean>,
  ): Promise<void> {
    let finger = start;
    await expect
      .poll(
        async () => {
          finger = { x: finger.x + step.x, y: finger.y + step.y };
          await this.touch([finger]);
          return hasArrived();
        },
        { intervals: [100] },
      )
      .toBe(true);
    await this.touch([]);
  }

  async pinch({ x, y }: Point, factor: number): Promise<void> {
    const getFingers = (radius: number): Point[] => [
      { x: x - radius, y },
      { x: x + radius, y },
    ];
    await this.slide(getFingers(20), getFingers(20 * factor));
  }

  /** Slides on the trackpad, correcting as a person would, until the pointer is on `target`. */
  async steerPointer(target: Point, tolerance: number): Promise<void> {
    const start = { x: 195, y: 300 };
    await expect
      .poll(
        async () => {
          const pointer = await this.getPointerPoint();
          const distance = getDistance(pointer, target);
          if (distance > tolerance) {
            // The pointer can travel further than the finger, which must pass the touch slop.
            const stride = Math.max(distance / 3, 10) / distance;
            await this.slide(
              [start],
              [
                {
                  x: start.x + (target.x - pointer.x) * stride,
                  y: start.y + (target.y - pointer.y) * stride,
                },
              ],
            );
          }
          return distance;
        },
        { intervals: [50] },
      )
      .toBeLessThanOrEqual(tolerance);
  }
}

/** Returns the steps of a straight movement, including both ends. */
export function interpolateSteps(from: Point[], to: Point[]): Point[][] {
  return Array.from({ length: MOVE_STEP_COUNT + 1 }, (_, step) =>
    from.map(({ x, y }, index) => ({
      x: x + ((to[index].x - x) * step) / MOVE_STEP_COUNT,
      y: y + ((to[index].y - y) * step) / MOVE_STEP_COUNT,
    })),
  );
}
