import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { getGroupKey } from '../../../domain/groups';
import { useIsPreview } from '../../../hooks/useCatalog';
import {
  selectCropBlocks,
  selectLastSpray,
  selectRecords,
} from '../../../store/sprayLog';
import { uniqueBy } from '../../../utils/collections';

/** Stands for a product of the last spray whose group is not known. */
export const UNKNOWN_GROUP = { key: 'unknown', scheme: null, code: '?' };

const NO_BLOCKS = [];

const selectLastSprayedBlockId = (state, blocks) =>
  selectRecords(state).find(record =>
    blocks.some(block => block.id === record.blockId),
  )?.blockId ?? null;

const listSprayGroups = spray => [
  ...spray.groups.map(group => ({
    ...group,
    key: getGroupKey(group.scheme, group.code),
  })),
  ...(spray.hasUnknownGroup ? [UNKNOWN_GROUP] : []),
];

/**
 * Holds the chosen block, at first the one sprayed last, and the groups used
 * last: those of its last spray against each of `kinds`, with the user's edits.
 */
export const usePreviousSpray = (cropId, kinds) => {
  const isPreview = useIsPreview();
  const [chosenBlockId, setChosenBlockId] = useState();
  const [edits, setEdits] = useState({ added: [], removedKeys: [] });
  const blocks = useSelector(state =>
    isPreview ? NO_BLOCKS : selectCropBlocks(state, cropId),
  );
  const blockId = useSelector(state =>
    chosenBlockId === undefined
      ? selectLastSprayedBlockId(state, blocks)
      : chosenBlockId,
  );
  const sprays = useSelector(
    state =>
      kinds.map(kind => selectLastSpray(state, blockId, kind)).filter(Boolean),
    shallowEqual,
  );
  const recordedGroups = useMemo(
    () => sprays.flatMap(listSprayGroups),
    [sprays],
  );
  const groups = useMemo(
    () =>
      uniqueBy([...recordedGroups, ...edits.added], group => group.key).filter(
        group => !edits.removedKeys.includes(group.key),
      ),
    [edits, recordedGroups],
  );

  const setGroups = nextGroups => {
    const nextKeys = nextGroups.map(group => group.key);
    const recordedKeys = recordedGroups.map(group => group.key);
    setEdits({
      added: nextGroups.filter(group => !recordedKeys.includes(group.key)),
      removedKeys: recordedKeys.filter(key => !nextKeys.includes(key)),
    });
  };

  return {
    blocks,
    block: blocks.find(block => block.id === blockId),
    sprays,
    recordedGroups,
    groups,
    setGroups,
    selectBlock: id => {
      setChosenBlockId(id);
      setEdits({ added: [], removedKeys: [] });
    },
  };
};
