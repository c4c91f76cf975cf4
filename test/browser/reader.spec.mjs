import { expect, test } from './support/fixtures.mjs';
import { getVisibleText, pressButton, selectPest } from './support/page.mjs';

const openBrownRot = async (page, { url }, buttonName) => {
  await page.goto(url);
  await selectPest(page, 'Peach', 'disease', 'Brown rot');
  await pressButton(page, buttonName);
};

const openViewer = async (page, deployment) => {
  await openBrownRot(page, deployment, 'Summary');
  await pressButton(page, '6 photos');
  await page.getByTestId('viewer-image').first().waitFor();
  return page.context().newCDPSession(page);
};

const readScale = page =>
  page
    .getByTestId('viewer-image')
    .first()
    .evaluate(image => image.getBoundingClientRect().width / image.offsetWidth);

/**
 * Moves real touches along a row, from each `[startX, endX]` start to its end.
 * `onTouchStart` runs after the fingers land and before they move.
 */
const dragFingers = async (session, paths, onTouchStart) => {
  const stepCount = 12;
  const getTouchPoints = step =>
    paths.map(([startX, endX], id) => ({
      id,
      x: startX + ((endX - startX) * step) / stepCount,
      y: 420,
    }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await onTouchStart?.();
  for (let step = 1; step <= stepCount; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
};

// Sent without waiting for each reply, so that a busy machine cannot separate the taps.
const tapTwice = session =>
  Promise.all(
    ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'].map(type =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchStart' ? [{ x: 195, y: 420 }] : [],
      }),
    ),
  );

test('acceptance check 4: a two-finger spread zooms up to 4× and a double-tap resets to 1×', async ({
  page,
  sharedDeployment,
}) => {
  const session = await openViewer(page, sharedDeployment);
  await dragFingers(session, [
    [180, 20],
    [210, 370],
  ]);
  await expect.poll(() => readScale(page)).toBeCloseTo(4);
  await tapTwice(session);
  await expect.poll(() => readScale(page)).toBeCloseTo(1);
});

test('a pinch zooms while one finger stays still', async ({
  page,
  sharedDeployment,
}) => {
  const session = await openViewer(page, sharedDeployment);
  await dragFingers(session, [
    [60, 60],
    [120, 360],
  ]);
  await expect.poll(() => readScale(page)).toBeGreaterThan(2);
});

test('a pinch does not shrink the image below 1×', async ({
  page,
  sharedDeployment,
}) => {
  const session = await openViewer(page, sharedDeployment);
  await dragFingers(session, [
    [180, 120],
    [210, 270],
  ]);
  await expect.poll(() => readScale(page)).toBeGreaterThan(1.5);
  await dragFingers(session, [
    [20, 185],
    [370, 205],
  ]);
  await expect.poll(() => readScale(page)).toBeCloseTo(1);
});

test('a pinch continues when the image loads under the fingers', async ({
  page,
  sharedDeployment,
}) => {
  let releaseResponses;
  const responsesReleased = new Promise(resolve => {
    releaseResponses = resolve;
  });
  await page.route(/\/media\/.*display/, route =>
    responsesReleased.then(() => route.continue()),
  );
  const session = await openViewer(page, sharedDeployment);
  const spinner = page.getByTestId('viewer-image').getByRole('progressbar');
  await spinner.waitFor();
  await dragFingers(
    session,
    [
      [185, 120],
      [205, 270],
    ],
    async () => {
      releaseResponses();
      await spinner.waitFor({ state: 'detached' });
    },
  );
  await expect.poll(() => readScale(page)).toBeGreaterThan(2);
});

test('a swipe in the viewer shows the next image', async ({
  page,
  sharedDeployment,
}) => {
  await dragFingers(await openViewer(page, sharedDeployment), [[340, 40]]);
  await expect(page.getByText('Photo 2 of 6')).toBeVisible();
});

test('acceptance check 5: a 150 s clip plays, shows 2:30 and stops on leaving', async ({
  page,
  sharedDeployment,
}) => {
  await openBrownRot(page, sharedDeployment, 'Summary');
  await pressButton(page, 'Play');
  const audio = await page.locator('audio').elementHandle();
  await expect
    .poll(() => audio.evaluate(element => element.currentTime))
    .toBeGreaterThan(0);
  await expect(page.getByText('2:30')).toBeVisible();
  await pressButton(page, 'Back');
  await expect.poll(() => audio.evaluate(element => element.paused)).toBe(true);
});

test('acceptance check 10: tables and text open offline, and uncached audio needs a connection', async ({
  page,
  context,
  sharedDeployment,
}) => {
  await page.goto(sharedDeployment.url);
  await page.getByTestId('crop-card').first().waitFor();
  await context.setOffline(true);
  await selectPest(page, 'Peach', 'disease', 'Brown rot');
  await pressButton(page, 'Trade Names');
  await expect(page.getByText('Captan 80 WDG')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Summary');
  await expect(getVisibleText(page, 'Soft brown spots')).toBeVisible();
  await expect(page.getByText('Audio needs a connection')).toBeVisible();
});

test('a relaunch with the server stopped opens the tables', async ({
  page,
  deployment,
}) => {
  await page.goto(deployment.url);
  await page.getByTestId('crop-card').first().waitFor();
  await deployment.stopApi();
  await openBrownRot(page, deployment, 'Active Ingredients');
  await expect(page.getByText('Propiconazole', { exact: true })).toBeVisible();
});

test('the first column stays in view when the table slides', async ({
  page,
  sharedDeployment,
}) => {
  await openBrownRot(page, sharedDeployment, 'Trade Names');
  await page
    .getByRole('button', { name: 'Sort by Toxicity' })
    .first()
    .scrollIntoViewIfNeeded();
  await expect(page.getByText('Captan 80 WDG')).toBeInViewport({ ratio: 1 });
});

test('the header stays in view when the table scrolls', async ({
  page,
  sharedDeployment,
}) => {
  await page.setViewportSize({ width: 390, height: 568 });
  await openBrownRot(page, sharedDeployment, 'Active Ingredients');
  await page.getByTestId('table-row').nth(3).hover();
  await page.mouse.wheel(0, 300);
  await expect(page.getByTestId('table-row').first()).not.toBeInViewport();
  await expect(
    page.getByRole('button', { name: 'Sort by Efficacy' }),
  ).toBeInViewport();
});

test('choosing a pest from the dropdown brings its tile into view', async ({
  page,
  sharedDeployment,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(sharedDeployment.url);
  await selectPest(page, 'Peach', 'insect', 'Japanese beetle');
  await expect(
    page.getByRole('radio', { name: 'Japanese beetle' }),
  ).toBeInViewport({ ratio: 0.9 });
});

test('a screen reader cannot reach a pest page that is off screen', async ({
  page,
  sharedDeployment,
}) => {
  await openBrownRot(page, sharedDeployment, 'Summary');
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Resistance' })).toHaveCount(0);
});
