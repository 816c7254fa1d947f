import { Builder, By, error, type WebElement } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import { freePort } from '../support/free-port';

const PATIENCE_MS = 90_000;
const NOT_READY = [
  error.StaleElementReferenceError,
  error.NoSuchElementError,
  error.ElementNotInteractableError,
  error.ElementClickInterceptedError,
];

export const text = (words: string) => By.xpath(`//*[@id="root"]//*[text()="${words}"]`);

export const field = (label: string) =>
  By.css(`input[aria-label="${label}"], textarea[aria-label="${label}"]`);

const button = (name: string) =>
  By.xpath(
    `//*[@role="button"][not(@aria-disabled="true")][@aria-label="${name}" or normalize-space()="${name}"]`,
  );

/** WebKitGTK, the engine of Safari, in English. It needs `WebKitWebDriver` and a display. */
export async function startWebKit() {
  const port = await freePort();
  const service = new DriverService('WebKitWebDriver', {
    hostname: '127.0.0.1',
    port,
    args: ['--host=127.0.0.1', `--port=${port}`],
    // Without a graphics card, compositing only costs time.
    env: { ...process.env, LC_ALL: 'C', WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });
  const driver = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(await service.start(PATIENCE_MS))
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();

  /** Waits until a match shows and `attempt` succeeds on it. Covered screens stay in the page. */
  const until = (locator: By, attempt: (element: WebElement) => Promise<boolean | void>) =>
    driver.wait(
      async () => {
        try {
          for (const element of await driver.findElements(locator))
            if (await element.isDisplayed()) return (await attempt(element)) !== false && element;
        } catch (failure) {
          if (!NOT_READY.some((kind) => failure instanceof kind)) throw failure;
        }
        return false;
      },
      PATIENCE_MS,
      `Waiting for ${locator}`,
    );

  return {
    driver,
    until,
    see: (locator: By) => until(locator, async () => true),
    press: (name: string) => until(button(name), (element) => element.click()),
    type: (label: string, keys: string) => until(field(label), (element) => element.sendKeys(keys)),
    close: () => driver.quit().finally(() => service.kill()),
  };
}
