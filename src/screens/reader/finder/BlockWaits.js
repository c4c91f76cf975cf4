import { memo } from 'react';
import { useSelector } from 'react-redux';
import { getBlockStatus } from '../../../domain/sprayLog/restrictions';
import { useNow } from '../../../hooks/useNow';
import { selectBlockRecords } from '../../../store/sprayLog';
import BlockStatus from '../sprayLog/BlockStatus';

/** The waits of the block's earlier sprays, which no product that fits shortens. */
const BlockWaits = ({ blockId }) => {
  const records = useSelector(state => selectBlockRecords(state, blockId));
  return (
    <BlockStatus status={getBlockStatus(records, useNow())} isClearHidden />
  );
};

export default memo(BlockWaits);
