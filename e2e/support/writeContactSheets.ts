import {existsSync} from 'node:fs';
import {readdir, rm, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {chromium, type Page} from '@playwright/test';
import {screenshotsDirectory} from './directories';
import {findChromium} from './findChromium';

const IMAGES_PER_SHEET = 12;

const STYLE = `
  body { display: flex; flex-wrap: wrap; gap: 12px; margin: 12px; background: #cbd5e1 }
  figure { margin: 0; font: 600 14px/24px system-ui }
  img { display: block; max-width: 1100px; border-radius: 12px }`;

async function writeAreaSheets(page: Page, area: string, startedAt: number) {
  const areaDirectory = path.join(screenshotsDirectory, area);
  const allNames = (await readdir(areaDirectory)).filter(name => name.endsWith('.png')).sort();
  const stats = await Promise.all(allNames.map(name => stat(path.join(areaDirectory, name))));
  const fileNames = allNames.filter((_, index) => (stats[index]?.mtimeMs ?? 0) >= startedAt);
  if (fileNames.length === 0) {
    return;
  }

  const oldSheets = (await readdir(screenshotsDirectory)).filter(name =>
    name.startsWith(`${area}.`),
  );
  await Promise.all(oldSheets.map(name => rm(path.join(screenshotsDirectory, name))));

  const htmlPath = path.join(areaDirectory, 'sheet.html');
  for (let offset = 0; offset < fileNames.length; offset += IMAGES_PER_SHEET) {
    const figures = fileNames
      .slice(offset, offset + IMAGES_PER_SHEET)
      .map(name => `<figure>${path.basename(name, '.png')}<img src="${name}"></figure>`);
    await writeFile(htmlPath, `<style>${STYLE}</style>${figures.join('')}`);
    await page.goto(pathToFileURL(htmlPath).href);
    const sheetName = `${area}.${offset / IMAGES_PER_SHEET + 1}.png`;
    await page.screenshot({path: path.join(screenshotsDirectory, sheetName), fullPage: true});
    console.log(`Contact sheet: screenshots/${sheetName}`);
  }
  await rm(htmlPath);
}

/** Tiles the screenshots that this run captured into `screenshots/<area>.<number>.png`. */
export default async function writeContactSheets() {
  if (!existsSync(screenshotsDirectory)) {
    return;
  }
  const browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage({viewport: {width: 2240, height: 600}});
  for (const entry of await readdir(screenshotsDirectory, {withFileTypes: true})) {
    if (entry.isDirectory()) {
      await writeAreaSheets(page, entry.name, performance.timeOrigin);
    }
  }
  await browser.close();
}
