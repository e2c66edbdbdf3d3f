/** Returns the actions of a user on `page`. Controls are found by the start of their label. */
export function createDriver(page, locale) {
  function findControl(label) {
    const selector = `[aria-label^=${JSON.stringify(label)}]:not([aria-hidden=true] *):visible`;
    return page.locator(selector).last();
  }

  return {
    page,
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
    async swipeLeft(locator) {
      await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      const { x, y, width, height } = await locator.boundingBox();
      await page.mouse.move(x + width - 8, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 170, y + height / 2, { steps: 8 });
      await page.mouse.up();
    },
  };
}
