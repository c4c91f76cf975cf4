import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import AboveBottomBar from './AboveBottomBar';
import PublishBar from './PublishBar';

/** The frame of a catalog list. Props other than `tabs` go to the header. */
const ListScreen = ({ tabs, children, ...headerProps }) => (
  <Screen>
    <Header {...headerProps}>{tabs}</Header>
    <AboveBottomBar>{children}</AboveBottomBar>
    <PublishBar />
  </Screen>
);

export default ListScreen;
