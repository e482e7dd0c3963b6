/** The variants of a screenshot that environment variables select: a state of the screen, and larger text. */
import type { Page } from '@playwright/test';
import { z } from 'zod';

import { SERVER_URL } from './environment';

const ICON_FONT_FAMILY = 'MaterialDesignIcons';

export const { SCREEN_STATE, TEXT_SCALE } = z
  .object({
    SCREEN_STATE: z.enum(['loading', 'error', 'offline']).optional(),
    TEXT_SCALE: z.coerce.number().positive().optional(),
  })
  .parse(process.env);

/** For example `['offline', 'text-130']`, or empty for the default screenshot. */
export function getVariantNames(): string[] {
  return [SCREEN_STATE, TEXT_SCALE && `text-${Math.round(TEXT_SCALE * 100)}`].filter(
    (name) => typeof name === 'string',
  );
}

// The health check passes through, so that the app stays online.
function isDataRequest(url: URL): boolean {
  return url.origin === SERVER_URL && url.pathname !== '/health';
}

/** Leaves every API request of `page` unanswered. */
export async function stallApiRequests(page: Page): Promise<void> {
  await page.route(isDataRequest, () => undefined);
}

/** Answers every API request of `page` with status 500. */
export async function failApiRequests(page: Page): Promise<void> {
  const json = { code: 'internal_error', message: 'Internal server error', params: {}, fields: {} };
  await page.route(isDataRequest, (route) => route.fulfill({ status: 500, json }));
}

/**
 * Multiplies the font size and line height of the rendered text by `scale`, as the phone's text size setting does.
 * The browser ignores `maxFontSizeMultiplier` and reports a `fontScale` of 1, so the result is the worst case.
 */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate(
    ([scale, iconFontFamily]) => {
      const hasText = (element: HTMLElement) =>
        element.matches('input, textarea') || [...element.childNodes].some((node) => node instanceof Text);
      // Nested text inherits its size, so every size is read before the first is written.
      const measurements = [...document.body.querySelectorAll<HTMLElement>('div, span, h1, input, textarea')]
        .filter(hasText)
        .map((element) => {
          const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontFamily, fontSize, lineHeight };
        });
      for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
        if (fontFamily.includes(iconFontFamily)) continue;
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    },
    [scale, ICON_FONT_FAMILY] as const,
  );
}
