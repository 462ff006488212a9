import AxeBuilder from '@axe-core/playwright';
import { settle } from '../../demo/kit/settle';
import { expect, scene, sheet } from '.';

const CONTROLS = [
  'button, input, textarea, select',
  ...['button', 'checkbox', 'switch', 'tab', 'radio'].map((role) => `[role="${role}"]`),
].join(', ');

/** Ids, dates and values that were never meant for a reader. */
const RAW_TEXT =
  /[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\d|\[(missing|object)|\b(undefined|NaN|null)\b/;

/** A small phone with its keyboard open. */
const CRAMPED = { width: 320, height: 380 };
const LARGE_TEXT = 1.5;

const PAGE_COLORS = { light: /^rgb\(2\d\d,/, dark: /^rgb\(\d\d?,/ };

const frame = (page) => page.getByTestId('screen').filter({ visible: true }).last();

const nextPaint = (page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));

/** A tab's label fades as the tabs slide, and has no contrast to measure until they stop. */
async function labelsAtRest(page) {
  const fading = (parts) =>
    parts.filter((part) => !['0', '1'].includes(getComputedStyle(part).opacity)).length;
  const parts = page.locator('[role="tab"] *');
  await nextPaint(page);
  await expect.poll(() => parts.evaluateAll(fading), { intervals: [50] }).toBe(0);
}

async function axeFaults(page, colorScheme) {
  await labelsAtRest(page);
  await page.emulateMedia({ colorScheme });
  await expect(frame(page)).toHaveCSS('background-color', PAGE_COLORS[colorScheme]);
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // Only colours differ in the dark.
  if (colorScheme === 'dark') axe.withRules('color-contrast');
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} (${colorScheme}): ${html}`));
}

const smallOrNameless = (controls) =>
  controls.flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    // Icons are private-use characters of a font, which name nothing.
    const name = control.ariaLabel ?? control.innerText.replace(/\p{Co}/gu, '').trim();
    if (!name) return [`no label: ${control.outerHTML}`];
    return Math.round(Math.min(width, height)) < 44 ? [`${width} by ${height}: ${name}`] : [];
  });

/** A screen's pink button comes before its list, which may hold hundreds of tab stops. */
const lateInTabOrder = (controls) =>
  controls
    .filter((control) => control.closest('[data-testid="screen"]') && control.role !== 'tab')
    .filter((control, index) => control.dataset.testid === 'create' && index > 2)
    .filter((control) => !control.closest('[aria-hidden="true"]'))
    .map((control) => `late in the tab order: ${control.ariaLabel}`);

const outOfReach = (controls) =>
  controls
    .filter((control) => !control.closest('[aria-hidden="true"], [aria-disabled="true"]'))
    .filter((control) =>
      ['center', 'start', 'end'].every((block) => {
        control.scrollIntoView({ block, inline: 'nearest' });
        const { x, y, width, height } = control.getBoundingClientRect();
        const hit = document.elementFromPoint(x + width / 2, y + height / 2);
        // A script can scroll a box that clips its content, and a finger cannot.
        let isClipped = false;
        for (let box = control.parentElement; box; box = box.parentElement) {
          if (box.scrollLeft <= 1 || getComputedStyle(box).overflowX !== 'hidden') continue;
          isClipped = true;
          box.scrollLeft = 0;
        }
        return isClipped || !control.contains(hit) || x < -1 || x + width > innerWidth + 1;
      }),
    )
    .map((control) => `out of reach: ${control.ariaLabel ?? control.innerText}`);

/** Scales text as a phone's font setting does; a browser's setting does not reach fixed sizes. */
function enlargeText(root, factor) {
  const sizes = [...root.querySelectorAll('[dir="auto"], input, textarea')]
    // The bottom tabs, which are those with icons, keep their size as the system's own do.
    .filter((element) => !element.closest('[role="tab"]:has([style*="ionicons"])'))
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(
      ({ element, style }) =>
        !/ionicons/i.test(style.fontFamily) && !element.parentElement.ariaHidden,
    )
    .map(({ element, style }) => [
      element,
      style.fontSize,
      style.lineHeight,
      element.style.cssText,
    ]);
  for (const [{ style }, size, line] of sizes) {
    style.fontSize = `calc(${size} * ${factor})`;
    style.lineHeight = `calc(${line} * ${factor})`;
  }
  return () => sizes.forEach(([{ style }, , , before]) => (style.cssText = before));
}

/** What is wrong with the screen or sheet in front, as a list of lines. */
export async function faultsOf(page, name) {
  await settle(page);
  await scene(page, name);
  const front = (await sheet(page).count()) > 0 ? sheet(page) : page.locator('body');
  const controls = front.locator(CONTROLS).filter({ visible: true });
  const raw = RAW_TEXT.exec(await front.innerText());
  const faults = [
    ...(raw ? [`raw text: ${raw[0]}`] : []),
    ...(await axeFaults(page, 'dark')),
    ...(await axeFaults(page, 'light')),
    ...(await controls.evaluateAll(smallOrNameless)),
    ...(await controls.evaluateAll(lateInTabOrder)),
  ];

  const viewport = page.viewportSize();
  await page.setViewportSize(CRAMPED);
  await nextPaint(page);
  const restoreText = await front.evaluateHandle(enlargeText, LARGE_TEXT);
  await nextPaint(page);
  await scene(page, `${name}-cramped`);
  faults.push(...(await controls.evaluateAll(outOfReach)));
  await restoreText.evaluate((restore) => restore());
  await page.setViewportSize(viewport);
  return faults;
}
