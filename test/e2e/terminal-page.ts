import type { Locator, Page } from '@playwright/test';

import { expect } from './support';

interface Point {
  x: number;
  y: number;
}

/** Drives the Terminal screen. */
export class TerminalPage {
  readonly input: Locator;
  readonly output: Locator;
  readonly rows: Locator;

  constructor(readonly page: Page) {
    this.input = page.getByRole('textbox', { name: 'Type a command' });
    this.output = page.getByRole('log', { name: 'Terminal output' });
    this.rows = this.output.getByTestId('terminal-row');
  }

  /** Starts a shell from the Devices screen, and waits for its prompt. */
  static async open(
    page: Page,
    computerName = 'Studio',
  ): Promise<TerminalPage> {
    const terminal = new TerminalPage(page);
    await terminal.tap(`Terminal on ${computerName}`);
    await terminal.expectRow(/\$ ?$/);
    return terminal;
  }

  getRow(text: string | RegExp): Locator {
    return this.output.getByLabel(text, { exact: true });
  }

  async expectRow(text: string | RegExp): Promise<void> {
    await expect(this.getRow(text).first()).toBeInViewport();
  }

  /** Appends to the field. `fill` and `pressSequentially` move its caret, which sends Backspaces. */
  async type(text: string): Promise<void> {
    await this.input.focus();
    await this.page.keyboard.type(text);
  }

  async run(command: string): Promise<void> {
    await this.input.focus();
    await this.page.keyboard.insertText(command);
    await this.page.keyboard.press('Enter');
  }

  async tap(buttonName: string): Promise<void> {
    await this.page
      .getByRole('button', { name: buttonName, exact: true })
      .click();
  }

  async pressControl(key: string): Promise<void> {
    await this.tap('Control');
    await this.type(key);
  }

  /** Returns a point in the second cell of the row that holds `text`. */
  async findRowStart(text: string | RegExp): Promise<Point> {
    await this.expectRow(text);
    const box = (await this.getRow(text).first().boundingBox())!;
    return { x: box.x + 10, y: box.y + box.height / 2 };
  }

  async tapRow(text: string | RegExp): Promise<void> {
    const { x, y } = await this.findRowStart(text);
    await this.page.mouse.click(x, y);
  }

  async longPressRow(text: string | RegExp): Promise<void> {
    const { x, y } = await this.findRowStart(text);
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await expect(this.page.getByRole('toolbar')).toBeVisible();
    await this.page.mouse.up();
  }

  async drag(target: Locator, distance: Point): Promise<void> {
    const box = (await target.boundingBox())!;
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(start.x + distance.x, start.y + distance.y, {
      steps: 20,
    });
    await this.page.mouse.up();
  }

  /** A positive `distance` moves the finger down, which shows earlier lines. */
  async swipe(distance: number): Promise<void> {
    await this.drag(this.output, { x: 0, y: distance });
  }
}
