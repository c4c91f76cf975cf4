import { createSelector } from '@reduxjs/toolkit';
import { EMPTY_BUNDLE } from '../../domain/bundleTables';
import { createCatalog } from '../../domain/catalog';

export const selectManifest = state => state.bundle.manifest;
export const selectPublishedBundle = state =>
  state.bundle.content ?? EMPTY_BUNDLE;

export const selectPublishedCatalog = createSelector(
  [selectPublishedBundle],
  createCatalog,
);

export const selectSyncStatus = state => state.sync.status;
export const selectIsSyncing = state =>
  ['checking', 'downloading'].includes(state.sync.status);
export const selectIsSyncBannerVisible = state =>
  state.sync.status === 'failed' && !state.sync.isBannerDismissed;
