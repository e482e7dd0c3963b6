/** Tells when a page has nothing left to load or to render. */
import { expect, type Page, type Request } from '@playwright/test';

// On a page that draws no further frame, Chromium sometimes never starts an idle period.
const IDLE_TIMEOUT_MS = 2_000;

/** Counts the skeletons, images, frames and fonts in the viewport that are still loading. Runs in the browser. */
function countLoadingElements(): number {
  const findVisible = <Match extends Element>(selector: string) =>
    [...document.querySelectorAll<Match>(selector)].filter((element) => {
      const { top, left, bottom, right } = element.getBoundingClientRect();
      return top < innerHeight && left < innerWidth && bottom > 0 && right > 0;
    });
  return [
    ...findVisible('[aria-busy="true"]'),
    // expo-image fetches an authenticated photo before it renders the img element.
    ...findVisible('[data-expoimage]:not(:has(img))'),
    ...findVisible<HTMLImageElement>('img').filter((image) => !image.complete),
    ...findVisible<HTMLIFrameElement>('iframe').filter((frame) => frame.contentDocument?.readyState !== 'complete'),
    ...[...document.fonts].filter((font) => font.status === 'loading'),
  ].length;
}

/** Create it before the page navigates, so that it sees every request. */
export class PageActivity {
  private readonly pendingRequests = new Set<Request>();

  constructor(private readonly page: Page) {
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  /** Waits until the main thread has run its queued work and painted the result. */
  async waitForRender(): Promise<void> {
    await this.page.evaluate(async (timeout) => {
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout }));
      await new Promise(requestAnimationFrame);
    }, IDLE_TIMEOUT_MS);
  }

  /** Waits until no request is pending, before and after a render, and nothing in the viewport is loading. */
  async waitUntilIdle(): Promise<void> {
    await expect.poll(() => this.getLoadingState()).toEqual({ pendingUrls: [], loadingElementCount: 0 });
  }

  private async getLoadingState() {
    // The response to one of these can start another request when it is rendered.
    const earlierRequests = [...this.pendingRequests];
    await this.waitForRender();
    const loadingElementCount = await this.page.evaluate(countLoadingElements);
    const pendingUrls = [...earlierRequests, ...this.pendingRequests].map((request) => request.url());
    return { pendingUrls, loadingElementCount };
  }
}
