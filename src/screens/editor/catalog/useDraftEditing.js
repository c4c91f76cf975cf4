import { useDispatch, useSelector } from 'react-redux';
import { applyDraftEdits, selectDraftCatalog } from '../../../store/draft';

/**
 * Returns the draft's `catalog`, and `applyEdits` for edits computed from it.
 * A version that arrives in between, during a dialog for example, is merged.
 */
export const useDraftEditing = () => {
  const dispatch = useDispatch();
  const catalog = useSelector(selectDraftCatalog);
  const applyEdits = edits =>
    dispatch(applyDraftEdits(edits, { baseBundle: catalog.bundle }));
  return { catalog, applyEdits };
};
