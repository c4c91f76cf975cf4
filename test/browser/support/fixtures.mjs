import { test as baseTest, expect } from '@playwright/test';
import { readCatalogBundle } from '../../../dev/apiServer.mjs';
import { startDeployment } from '../../../dev/deployment.mjs';
import { SAMPLE_CATALOG_DIRECTORY } from '../../../dev/paths.mjs';

const provideDeployment = async (catalogDirectory, provide) => {
  const deployment = await startDeployment({
    buildDirectory: process.env.PREVIEW_BUILD_DIRECTORY,
    catalogDirectory,
  });
  await provide(deployment);
  await deployment.stop();
};

// The screenshots can use another catalog. The tests depend on the sample's rows.
export const CATALOG_DIRECTORY =
  process.env.CATALOG_DIRECTORY ?? SAMPLE_CATALOG_DIRECTORY;

export const test = baseTest.extend({
  catalogDirectory: [CATALOG_DIRECTORY, { option: true, scope: 'worker' }],

  /** A deployment with the catalog, shared by tests that do not publish. */
  sharedDeployment: [
    ({ catalogDirectory }, provide) =>
      provideDeployment(catalogDirectory, provide),
    { scope: 'worker', timeout: 120_000 },
  ],

  /** A deployment with the catalog, for one test. */
  deployment: ({ catalogDirectory }, provide) =>
    provideDeployment(catalogDirectory, provide),

  /** A deployment with nothing published, for one test. */
  emptyDeployment: ({}, provide) => provideDeployment(null, provide),

  catalogBundle: async ({ catalogDirectory }, provide) =>
    provide(await readCatalogBundle(catalogDirectory)),

  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
