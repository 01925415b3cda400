import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FakePhotoLibrary } from '../../dev/fakes/FakePhotoLibrary';
import type { AssetMetadata } from '../../src/domain/asset';
import type { Language } from '../../src/domain/settings';
import { getDirectionVector, type SwipeDirection } from '../../src/domain/swipe';
import { createI18n } from '../../src/i18n/createI18n';
import type { PermissionStatus } from '../../src/services/PhotoLibrary';

const DRAG_STEP_COUNT = 8;
/** Longer than the velocity tracker's window, so that a release is not a flick. */
const DRAG_REST_MS = 150;
const MAX_SCROLL_WINDOW_COUNT = 10;
const LONG_PRESS_MS = 700;
/** Covers the longest transition, the entrance of "Deck finished". */
const MAX_ANIMATION_DURATION_MS = 600;

type OperationName = keyof FakePhotoLibrary['operations'];

interface Point {
  x: number;
  y: number;
}

/** Drives the browser preview as a user would: by role, label and touch. */
export class Preview {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly cdpSession: CDPSession,
  ) {
    this.t = createI18n(language).t;
  }

  async open(query = 'scenario=granted'): Promise<void> {
    await this.page.goto(`/?${query}`);
    await this.page.waitForFunction(() => window.preview !== undefined);
  }

  /** A read queues behind the app's writes, so the reload does not cut one short. */
  async reload(): Promise<void> {
    await this.page.evaluate(() => window.preview.storage.multiGet(['']));
    await this.page.reload();
  }

  /** Matches the whole label, or the part before its first comma. */
  getByLabel(role: Parameters<Page['getByRole']>[0], label: string): Locator {
    const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedLabel}(,|$)`) });
  }

  async press(label: string, role: Parameters<Page['getByRole']>[0] = 'button'): Promise<void> {
    await this.getByLabel(role, label).last().click();
  }

  async openTab(tab: 'home' | 'review' | 'favorites' | 'settings'): Promise<void> {
    await this.press(this.t(`tabs.${tab}`), 'tab');
  }

  async goBack(): Promise<void> {
    await this.press(this.t('common.back'));
  }

  /** The grid tiles of the visible screen. */
  getTiles(role: 'button' | 'checkbox' = 'button'): Locator {
    const name = new RegExp(`^(${this.t('asset.photo')}|${this.t('asset.video')}),`);
    return this.page.getByRole(role, { name });
  }

  getTopCard(): Locator {
    return this.page.getByTestId('topCard');
  }

  async waitForText(text: string): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  }

  async waitForLoading(): Promise<void> {
    await expect(this.page.getByRole('progressbar')).toHaveCount(0, { timeout: 30_000 });
  }

  async waitForAnimations(): Promise<void> {
    await this.page.waitForTimeout(MAX_ANIMATION_DURATION_MS);
  }

  async waitForCard(): Promise<void> {
    await expect(this.getTopCard()).toBeVisible({ timeout: 30_000 });
    await this.waitForLoading();
  }

  async startShuffle(): Promise<void> {
    await this.press(this.t('deckName.shuffle'));
    await this.waitForCard();
  }

  async closeGestureGuide(): Promise<void> {
    await this.press(this.t('common.gotIt'));
    await this.waitForCard();
  }

  /** Drags by a share of the target's size, and leaves the finger down. */
  async startDrag(
    target: Locator,
    direction: SwipeDirection,
    distanceRatio: number,
  ): Promise<void> {
    const { x, y } = getDirectionVector(direction);
    const box = await this.getBox(target);
    const start = {
      x: box.x + box.width * (0.5 - x * 0.3),
      y: box.y + box.height * (0.35 - y * 0.2),
    };
    await this.sendTouch('touchStart', [start]);
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const ratio = (distanceRatio * step) / DRAG_STEP_COUNT;
      await this.sendTouch('touchMove', [
        { x: start.x + x * box.width * ratio, y: start.y + y * box.height * ratio },
      ]);
    }
  }

  async releaseDrag(): Promise<void> {
    await this.page.waitForTimeout(DRAG_REST_MS);
    await this.sendTouch('touchEnd', []);
  }

  async swipe(direction: SwipeDirection): Promise<void> {
    await this.waitForCard();
    const card = await this.getTopCard().elementHandle();
    await this.startDrag(this.getTopCard(), direction, 0.55);
    await this.releaseDrag();
    await this.page.waitForFunction((element) => element?.dataset.testid !== 'topCard', card);
  }

  /** Scrolls the list under the centre of the window. */
  async scrollToEnd(): Promise<void> {
    const { x, y, width, height } = await this.getBox(this.page.locator('body'));
    await this.waitForAnimations();
    await this.page.mouse.move(x + width / 2, y + height / 2);
    await this.page.mouse.wheel(0, height * MAX_SCROLL_WINDOW_COUNT);
  }

  async longPress(target: Locator): Promise<void> {
    await target.click({ delay: LONG_PRESS_MS });
  }

  async sendTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: Point[],
  ): Promise<void> {
    await this.cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async getBox(target: Locator): Promise<Point & { width: number; height: number }> {
    const box = await target.boundingBox();
    if (!box) throw new Error(`${String(target)} has no bounding box.`);
    return box;
  }

  getDeviceAssets(): Promise<AssetMetadata[]> {
    return this.page.evaluate(() => window.preview.photoLibrary.device.getAssets());
  }

  /** Later calls of the library's operation never settle. */
  async holdOperation(name: OperationName): Promise<void> {
    await this.page.evaluate(
      (key) => void window.preview.photoLibrary.operations[key].hold(),
      name,
    );
  }

  /** Later calls of the library's operation reject. */
  async failOperation(name: OperationName): Promise<void> {
    await this.page.evaluate(
      (key) => window.preview.photoLibrary.operations[key].setFailing(true),
      name,
    );
  }

  /** Changes the access as the system settings do, while the app is in the background. */
  async changePermission(status: PermissionStatus): Promise<void> {
    await this.page.evaluate(
      (newStatus) => window.preview.photoLibrary.device.setPermissionStatus(newStatus),
      status,
    );
    await this.returnToForeground();
  }

  /** Sends the app to the background and back. */
  async returnToForeground(): Promise<void> {
    await this.page.evaluate(() => {
      window.preview.appLifecycle.setVisibility('background');
      window.preview.appLifecycle.setVisibility('foreground');
    });
  }
}
