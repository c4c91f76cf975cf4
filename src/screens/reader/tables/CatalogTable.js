import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import LabelNotice from '../../../components/LabelNotice';
import DataTable from '../../../components/table/DataTable';
import { GAP, GUTTER } from '../../../theme';

/** A `DataTable` for one pest, with the label notice and the way to the glossary. */
const CatalogTable = ({ pest, ...tableProps }) => {
  const { t } = useTranslation('reader');
  const navigation = useNavigation();
  const openGlossary = term => navigation.navigate('Glossary', { term });
  return (
    <DataTable
      {...tableProps}
      contentKey={pest.id}
      onExplain={openGlossary}
      footer={
        <View style={styles.footer}>
          <LabelNotice cropId={pest.cropId} />
          <Button
            variant="tinted"
            isCompact
            icon="help-circle-outline"
            label={t('tables.explainColumns')}
            onPress={() => openGlossary()}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  footer: { gap: GAP, padding: GUTTER },
});

export default CatalogTable;
