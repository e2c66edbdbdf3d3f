const MAX_SCROLL_STEP_COUNT = 150;

/** Returns the actions of a user on `page`. Controls are found by the start of their label. */
export function createDriver(page, locale) {
  function findControl(label) {
    const selector = `[aria-label^=${JSON.stringify(label)}]:not([aria-hidden=true] *):visible`;
    return page.locator(selector).last();
  }

  function waitUntilIdle() {
    return page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })),
    );
  }

  return {
    page,
    waitUntilIdle,
    t: locale.t,
    names: locale.names,
    press: (label) => findControl(label).click(),
    enterText: (label, text) => findControl(label).fill(text),
    selectOption: (label, option) =>
      page.getByLabel(label, { exact: true }).selectOption({ label: option }),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    async chooseFile(label, content) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        findControl(label).click(),
      ]);
      await fileChooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(content),
      });
    },
    async scrollToText(text) {
      await page.mouse.move(160, 400);
      for (let step = 0; step < MAX_SCROLL_STEP_COUNT; step++) {
        if (await page.getByText(text).isVisible()) return;
        await page.mouse.wheel(0, 400);
        await waitUntilIdle();
      }
      throw new Error(`"${text}" did not appear within ${MAX_SCROLL_STEP_COUNT} scroll steps`);
    },
    async swipeLeft(locator) {
      await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await waitUntilIdle();
      const { x, y, width, height } = await locator.boundingBox();
      await page.mouse.move(x + width - 8, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 170, y + height / 2, { steps: 8 });
      await page.mouse.up();
    },
  };
}
