import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import CardSegment from '../../../components/CardSegment';
import {
  formatFieldName,
  formatTitle,
} from '../../../components/changes/formatDetail';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import { getRowKey } from '../../../domain/bundleTables';
import { createComparison } from '../../../domain/diff/comparison';
import { getRowTitle } from '../../../domain/diff/subjects';
import { selectDraftBundle } from '../../../store/draft';

const getFormRoute = ({ table, row, field: focusField }) => {
  const key = getRowKey(table, row);
  const { pestId, productId, ingredientId } = row;
  return {
    crops: ['CropForm', { cropId: key, focusField }],
    pests: ['PestForm', { pestId: key, focusField }],
    pestContents: ['PestForm', { pestId, focusField }],
    galleryImages: ['PestForm', { pestId, focusField: 'images' }],
    modeGroups: ['GroupForm', { groupKey: key, focusField }],
    activeIngredients: ['IngredientForm', { ingredientId: key, focusField }],
    efficacies: ['IngredientForm', { ingredientId }],
    tradeProducts: ['ProductForm', { productId: key, focusField }],
    productIngredients: ['ProductForm', { productId }],
    productTargets: ['EditorPest', { pestId, initialTab: 'products' }],
  }[table];
};

// The same fault has the app's code before a request and the server's after it.
const formatProblem = (t, { table, row, field, error }) => {
  const subject =
    table === 'galleryImages' && field === 'key'
      ? t('publish.blockers.photo', { position: row.position })
      : formatFieldName(field);
  const problem = t(
    [
      `publish.blockers.errors.${error.code}`,
      ...(error.isFromServer ? [] : [`validation.${error.code}`]),
      'publish.blockers.errors.invalid_value',
    ],
    error,
  );
  return `${subject}: ${problem}`;
};

/** Something that blocks publishing. A tap opens the field in its form. */
const BlockerRow = ({ blocker, isFirst, isLast }) => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const bundle = useSelector(selectDraftBundle);
  const comparison = createComparison(bundle, bundle);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.segment}>
      <ListRow
        leading={<Icon name="alert-circle" size={22} color="danger" />}
        title={formatTitle(getRowTitle(blocker.table, blocker.row, comparison))}
        subtitle={formatProblem(t, blocker)}
        onPress={() => navigation.navigate(...getFormRoute(blocker))}
      />
    </CardSegment>
  );
};

const styles = StyleSheet.create({ segment: { paddingVertical: 6 } });

export default memo(BlockerRow);
