import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import type {DeviceLog} from '../../dev/device/createSimulator';
import '../../dev/device/windowControls';
import type {PermissionName, PermissionStatus} from '../../src/device/types';

function getControls(page: Page) {
  return page.waitForFunction(() => window.deviceControls);
}

/** Shares, opened URLs, notifications and haptics since the last page load. */
export async function getDeviceLog(page: Page): Promise<DeviceLog> {
  const controls = await getControls(page);
  return controls.evaluate(({log}) => log);
}

/** Requires an open page, and lasts across reloads. `promptAnswer` answers a request on `denied`. */
export async function setPermission(
  page: Page,
  name: PermissionName,
  status: PermissionStatus,
  promptAnswer: PermissionStatus = status,
): Promise<void> {
  const controls = await getControls(page);
  await controls.evaluate(
    (device, options) => device.setPermission(options.name, options.status, options.promptAnswer),
    {name, status, promptAnswer},
  );
}

export async function scanQrCode(page: Page, text: string): Promise<void> {
  await page.getByTestId('qr-scanner').waitFor();
  const controls = await getControls(page);
  await controls.evaluate((device, qrText) => device.scanQrCode(qrText), text);
}

/** Enters `date` (`YYYY-MM-DD`) in the open date picker and confirms it. */
export async function pickDate(page: Page, date: string): Promise<void> {
  await page.getByTestId('date-picker-input').fill(date);
  await page.getByTestId('date-picker-confirm').click();
}

/** Waits for a local notification with this `title`, and taps it. */
export async function tapNotification(page: Page, title: string): Promise<void> {
  await page.waitForFunction(
    expectedTitle =>
      window.deviceControls.log.notifications.some(item => item.title === expectedTitle),
    title,
  );
  await page.evaluate(expectedTitle => window.deviceControls.tapNotification(expectedTitle), title);
}

/** Runs `startShare` and resolves to the file that it hands to the share sheet. */
export async function captureSharedFile(page: Page, startShare: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startShare()]);
  return {fileName: download.suggestedFilename(), contents: await readFile(await download.path())};
}
