import { useSelector } from 'react-redux';
import { selectAreAllValuesRead } from '../store/launch';

/** Mounts `children` once the stored bundle, draft and spray log have been read. */
const AfterLaunch = ({ fallback = null, children }) =>
  useSelector(selectAreAllValuesRead) ? children : fallback;

export default AfterLaunch;
