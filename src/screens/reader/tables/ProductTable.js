import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ProductSheet from '../../../components/ProductSheet';
import { getProductSortKeys } from '../../../domain/tables';
import { useCatalog } from '../../../hooks/useCatalog';
import CatalogTable from './CatalogTable';
import { createProductColumns } from './columns';

/** A table whose rows are products. A tap opens the product's sheet. */
const ProductTable = ({
  pest,
  sections,
  hasIngredientColumn,
  ...tableProps
}) => {
  const { t } = useTranslation('reader');
  const catalog = useCatalog();
  const [openProduct, setOpenProduct] = useState(null);
  const sortKeys = useMemo(() => getProductSortKeys(catalog), [catalog]);
  const columns = useMemo(
    () =>
      createProductColumns(
        t,
        catalog,
        sections.flatMap(section => section.rows),
      ).filter(column => hasIngredientColumn || column.id !== 'ingredients'),
    [catalog, hasIngredientColumn, sections, t],
  );
  return (
    <>
      <CatalogTable
        {...tableProps}
        pest={pest}
        sections={sections}
        columns={columns}
        sortKeys={sortKeys}
        onRowPress={setOpenProduct}
      />
      {openProduct && (
        <ProductSheet
          productId={openProduct.id}
          pestId={pest.id}
          onClose={() => setOpenProduct(null)}
        />
      )}
    </>
  );
};

export default ProductTable;
