import { nanoid } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import {
  NEW_BLOCK_ID,
  toRecordFields,
} from '../../../../domain/sprayLog/recordForm';
import { keepRevisions } from '../../../../domain/sprayLog/revisions';
import { getRecordWarnings } from '../../../../domain/sprayLog/warnings';
import { useDialog } from '../../../../hooks/useDialog';
import { useToast } from '../../../../hooks/useToast';
import { formatGroups, formatShortDate } from '../../../../i18n/format';
import {
  saveLogEntries,
  selectBlockRecords,
  selectRecord,
} from '../../../../store/sprayLog';
import { useSprayLogText } from '../useSprayLogText';

const describeWarning = (t, { code, groups, date, ...values }) =>
  t(`warnings.${code}`, {
    ...values,
    groups: groups && formatGroups(groups),
    date: date && formatShortDate(date),
  });

/**
 * Returns `saveRecord(values, cropName)`, which resolves with the record, or
 * with null if a warning sent the grower back. It does not wait for the write:
 * a toast confirms that, or the app's banner offers a retry.
 */
export const useSaveRecord = recordId => {
  const t = useSprayLogText();
  const store = useStore();
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const showToast = useToast();
  // Fixed ids make a repeated submit replace the entries, not add them again.
  const [newBlockId] = useState(() => nanoid());

  const getWarnings = record =>
    getRecordWarnings(
      record,
      selectBlockRecords(store.getState(), record.blockId),
    );

  const confirmWarnings = (record, storedRecord) => {
    const warnings = getWarnings(record);
    const acceptedWarnings = storedRecord ? getWarnings(storedRecord) : [];
    return (
      warnings.length === 0 ||
      isEqual(warnings, acceptedWarnings) ||
      confirm({
        tone: 'warning',
        title: t('warnings.title'),
        items: warnings.map(warning => describeWarning(t, warning)),
        confirmLabel: t('warnings.confirm'),
        cancelLabel: t('warnings.cancel'),
      })
    );
  };

  return async (values, cropName) => {
    const updatedAt = new Date().toISOString();
    const isNewBlock = values.blockId === NEW_BLOCK_ID;
    const blockId = isNewBlock ? newBlockId : values.blockId;
    const record = {
      id: recordId,
      blockId,
      ...toRecordFields(values),
      updatedAt,
    };
    const storedRecord = selectRecord(store.getState(), record.id);
    if (!(await confirmWarnings(record, storedRecord))) {
      return null;
    }
    const newBlock = {
      id: blockId,
      name: values.blockName.trim(),
      cropId: values.cropId,
      cropName,
      updatedAt,
    };
    dispatch(
      saveLogEntries({
        blocks: isNewBlock ? [newBlock] : [],
        records: [storedRecord ? keepRevisions(record, storedRecord) : record],
      }),
    ).then(isStored => isStored && showToast({ message: t('form.saved') }));
    return record;
  };
};
