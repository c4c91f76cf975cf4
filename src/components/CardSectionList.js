import { SectionList, StyleSheet } from 'react-native';
import { useContentStyle } from '../hooks/useContentStyle';
import AppText from './AppText';
import CardSegment from './CardSegment';

const renderSectionHeader = ({ section: { title, isPlain } }) => {
  const heading = (
    <AppText role="heading" variant="item" style={isPlain && styles.section}>
      {title}
    </AppText>
  );
  return isPlain ? (
    heading
  ) : (
    <CardSegment isFirst style={styles.section}>
      {heading}
    </CardSegment>
  );
};

/**
 * A virtualized list in which each section is a card under its `title`, with a
 * `CardSegment` for each item. A section that `isPlain` has no card of its own.
 * A section's `renderRow(item, isLast)` renders one item.
 */
const CardSectionList = ({ sections, ...props }) => (
  <SectionList
    sections={sections.filter(section => section.data.length > 0)}
    renderSectionHeader={renderSectionHeader}
    renderItem={({ item, index, section }) =>
      section.renderRow(item, index === section.data.length - 1)
    }
    stickySectionHeadersEnabled={false}
    keyboardShouldPersistTaps="handled"
    initialNumToRender={14}
    tabIndex={0}
    contentContainerStyle={[useContentStyle(), styles.content]}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: { gap: 0 },
  section: { marginTop: 16 },
});

export default CardSectionList;
