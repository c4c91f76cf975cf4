import { useSelector } from 'react-redux';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import { selectHasUnpublishedWork } from '../../../store/draft';
import AboveBottomBar from './AboveBottomBar';
import DraftStatusBar from './DraftStatusBar';

/** The frame of a catalog list. Its draft bar waits for a change, unless `isBarPinned`. */
const ListScreen = ({
  tabs,
  isBarPinned = false,
  children,
  ...headerProps
}) => {
  const hasBar = useSelector(selectHasUnpublishedWork) || isBarPinned;
  return (
    <Screen>
      <Header {...headerProps}>{tabs}</Header>
      <AboveBottomBar hasBar={hasBar}>{children}</AboveBottomBar>
      {hasBar && <DraftStatusBar />}
    </Screen>
  );
};

export default ListScreen;
