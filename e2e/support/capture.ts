import path from 'node:path';
import type {CDPSession, Page} from '@playwright/test';
import {LARGE_TEXT_SCALE} from '../../dev/previewSettings';
import {screenshotsDirectory} from './directories';

interface Variant {
  name: string;
  viewport: {width: number; height: number};
  colorScheme: 'light' | 'dark';
  language: 'en' | 'sw';
  textScale: number;
  insets: {top: number; bottom: number};
}

const DEFAULT_VARIANT: Variant = {
  name: '1-light',
  viewport: {width: 360, height: 800},
  colorScheme: 'light',
  language: 'en',
  textScale: 1,
  insets: {top: 24, bottom: 16},
};

const PHONE_VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  {
    name: '2-dark-sw',
    viewport: {width: 390, height: 844},
    colorScheme: 'dark',
    language: 'sw',
    textScale: 1,
    insets: {top: 47, bottom: 34},
  },
  {
    name: '3-small-sw',
    viewport: {width: 320, height: 568},
    colorScheme: 'light',
    language: 'sw',
    textScale: LARGE_TEXT_SCALE,
    insets: {top: 20, bottom: 0},
  },
];

const DESKTOP_VARIANTS: Variant[] = (['light', 'dark'] as const).map((colorScheme, index) => ({
  name: `${index + 1}-${colorScheme}`,
  viewport: {width: 1280, height: 800},
  colorScheme,
  language: 'en',
  textScale: 1,
  insets: {top: 0, bottom: 0},
}));

interface CaptureOptions {
  /** `phonePage` and `desktopPage` are web pages: captured whole, in the language of their URL. */
  target?: 'app' | 'phonePage' | 'desktopPage';
  /** Runs in each variant, for example to scroll. The language is then that of the variant. */
  prepare?: () => Promise<unknown>;
}

async function applyVariant(page: Page, session: CDPSession, variant: Variant) {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({colorScheme: variant.colorScheme});
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets: variant.insets});
  await page.evaluate(async ({language, textScale}) => {
    document.documentElement.style.fontSize = `${textScale * 100}%`;
    await window.previewI18n?.changeLanguage(language);
    // The safe area library learns of new insets from the end of a CSS transition.
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(animation => animation instanceof CSSTransition)
        .map(transition => transition.finished),
    );
    await document.fonts.ready;
  }, variant);
}

/** React Native's `Animated` runs in JavaScript, where Playwright cannot fast-forward it. */
function waitForStableDocument(page: Page) {
  return page.evaluate(
    async ({stableFrameCount, timeoutMs}) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, {attributes: true, childList: true, subtree: true});
      // A skeleton pulses without end.
      const deadline = performance.now() + timeoutMs;
      while (unchangedFrameCount++ < stableFrameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    {stableFrameCount: 5, timeoutMs: 1500},
  );
}

/** Returns a function that saves the current screen in every variant, without leaving it. */
export async function createCapture(page: Page, area: string) {
  const session = await page.context().newCDPSession(page);
  await page.emulateMedia({reducedMotion: 'reduce'});

  return async (name: string, {target = 'app', prepare}: CaptureOptions = {}) => {
    for (const variant of target === 'desktopPage' ? DESKTOP_VARIANTS : PHONE_VARIANTS) {
      await applyVariant(page, session, variant);
      await waitForStableDocument(page);
      await prepare?.();
      await page.screenshot({
        path: path.join(screenshotsDirectory, area, `${name}.${variant.name}.png`),
        fullPage: target !== 'app',
        animations: 'disabled',
      });
    }
    if (target !== 'desktopPage') {
      await applyVariant(page, session, DEFAULT_VARIANT);
    }
  };
}
