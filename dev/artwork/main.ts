import {chromium} from '@playwright/test';
import {getChromiumLaunchOptions} from '../chromium';
import {pictures} from './pictures';

/** Draws every icon, launch image and marker again, from the logo and the theme. */
const drawPictures = async (): Promise<void> => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const {path, svg, pixels} of pictures) {
      await page.setViewportSize({width: pixels, height: pixels});
      await page.goto(`data:image/svg+xml,${encodeURIComponent(svg)}`);
      await page.screenshot({path, omitBackground: true});
    }
  } finally {
    await browser.close();
  }
};

void drawPictures();
