import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import ScreenScrollView from '../../../components/ScreenScrollView';
import { GAP } from '../../../theme';
import Paragraphs from './Paragraphs';

// A field other than the section's own name is a subsection with a heading.
const SECTIONS = [
  { name: 'about', icon: 'book-outline', fields: ['about'] },
  {
    name: 'chemicalControl',
    icon: 'flask-outline',
    fields: ['chemicalControl'],
  },
  { name: 'resistance', icon: 'shield-outline', fields: ['resistance'] },
  {
    name: 'nonChemicalControl',
    icon: 'leaf-outline',
    fields: ['biologicalControl', 'culturalControl'],
  },
];

const Section = ({ name, icon, fields, content, isInitiallyExpanded }) => {
  const { t } = useTranslation('reader');
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        title={t(`pest.sections.${name}`)}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        fields.map(field => (
          <View key={field} style={styles.text}>
            {field !== name && (
              <AppText role="heading" variant="item" color="action">
                {t(`pest.sections.${field}`)}
              </AppText>
            )}
            <Paragraphs text={content[field]} />
          </View>
        ))}
    </Card>
  );
};

const MorePage = ({ content }) => {
  const { t } = useTranslation('reader');
  const sections = SECTIONS.map(section => ({
    ...section,
    fields: section.fields.filter(field => content[field]?.trim()),
  })).filter(section => section.fields.length > 0);
  return (
    <ScreenScrollView>
      {sections.map(section => (
        <Section
          key={section.name}
          {...section}
          content={content}
          isInitiallyExpanded={sections.length === 1}
        />
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title={t('pest.noSections.title')}
          message={t('pest.noSections.message')}
        />
      )}
    </ScreenScrollView>
  );
};

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 8 },
  text: { gap: GAP - 2, paddingBottom: 8 },
});

export default MorePage;
