import { useSelector } from 'react-redux';
import { summarizeCrops } from '../../../domain/cropSummaries';
import { useCatalog } from '../../../hooks/useCatalog';
import { selectStoredCrops } from '../../../store/cropList';
import { selectAreAllValuesRead } from '../../../store/launch';

/** Returns the picker's crops: the stored list until the bundle has been read. */
export const useCrops = () => {
  const catalog = useCatalog();
  const storedCrops = useSelector(selectStoredCrops);
  return useSelector(selectAreAllValuesRead)
    ? summarizeCrops(catalog)
    : storedCrops;
};
