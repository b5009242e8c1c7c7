import { getText } from './actions';

const PHONE = { width: 360, height: 720 };
const RENDER_DELAY_MS = 250;

const VARIANTS = {
  dark: { viewport: PHONE, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 }, colorScheme: 'light' },
  tablet: { viewport: { width: 800, height: 1100 }, colorScheme: 'light' },
  'large-text': { viewport: PHONE, colorScheme: 'light', fontScale: 1.3 },
  light: { viewport: PHONE, colorScheme: 'light' },
};

/** Runs in the page. Emulates the system's font scale, which a browser does not apply. */
function applyFontScale(fontScale) {
  document.adoptedStyleSheets = [];
  if (fontScale === 1) return;

  const rules = [...document.querySelectorAll('[dir="auto"], input')].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${fontScale}) !important;
      line-height: calc(${lineHeight} * ${fontScale}) !important;
    }`;
  });
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.join(''));
  document.adoptedStyleSheets = [styleSheet];
}

/** Saves `screenshots/<name>--<variant>.png` in light and dark. `name` is `<screen>--<state>`. */
export async function captureScreen(page, name, { isMainScreen = false } = {}) {
  // "light" comes last, which leaves the page as the test had it.
  for (const variant of isMainScreen ? Object.keys(VARIANTS) : ['dark', 'light']) {
    await page.emulateMedia({ colorScheme: VARIANTS[variant].colorScheme });
    await page.setViewportSize(VARIANTS[variant].viewport);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.evaluate(applyFontScale, VARIANTS[variant].fontScale ?? 1);
    await page.screenshot({ path: `screenshots/${name}--${variant}.png`, animations: 'disabled' });
  }
}

export async function captureWhenVisible(page, text, name, options) {
  await getText(page, text).first().waitFor();
  await captureScreen(page, name, options);
}

/** Leaves the requests that match `urlPattern` unanswered, for a loading or submitting state. */
export function stallRequests(page, urlPattern) {
  return page.route(urlPattern, () => undefined);
}

/** Answers the requests that match `urlPattern` with a 503, for an error state. */
export function failRequests(page, urlPattern) {
  return page.route(urlPattern, (route) =>
    route.fulfill({
      status: 503,
      json: { code: 'DATABASE_UNAVAILABLE', message: 'The database is unreachable' },
    }),
  );
}

/** Reloads the current screen and captures its loading, error and offline states. `urlPattern` matches its query. */
export async function captureQueryStates(page, screenName, urlPattern) {
  await stallRequests(page, urlPattern);
  await page.reload();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await captureScreen(page, `${screenName}--loading`);

  await failRequests(page, urlPattern);
  await page.reload();
  const retryButton = page.getByRole('button', { name: 'Retry' }).first();
  await retryButton.waitFor();
  await captureScreen(page, `${screenName}--error`);

  await page.context().setOffline(true);
  await page.getByRole('alert').getByText('No connection').waitFor();
  await retryButton.click();
  await captureScreen(page, `${screenName}--offline`);
}
