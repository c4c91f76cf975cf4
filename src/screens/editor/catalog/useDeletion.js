import { useTranslation } from 'react-i18next';
import { getRowKey } from '../../../domain/bundleTables';
import {
  deleteCrop,
  deleteGroup,
  deleteIngredient,
  deletePest,
  deleteProduct,
  getBlockingProducts,
  summarizeDeletion,
} from '../../../domain/editing/deletions';
import {
  getListingProducts,
  removeIngredientFromPest,
} from '../../../domain/editing/efficacies';
import { getGroupIngredients } from '../../../domain/editing/modeGroups';
import { removeProductFromPest } from '../../../domain/editing/targets';
import { useDialog } from '../../../hooks/useDialog';
import { formatGroups } from '../../../i18n/format';
import { formatProductCrops } from './productText';
import { useDraftEditing } from './useDraftEditing';

const PEST_PARTS = ['galleryImages', 'audioClips', 'efficacies'];

/** Returns functions that ask, then delete or remove, and resolve with whether they did. */
export const useDeletion = () => {
  const { t } = useTranslation('editor', { keyPrefix: 'lists.deletion' });
  const { confirm, showDialog } = useDialog();
  const { catalog, applyEdits } = useDraftEditing();

  const confirmEdits = async (edits, dialog) => {
    const isConfirmed = await confirm({ isDestructive: true, ...dialog });
    if (isConfirmed) {
      applyEdits(edits);
    }
    return isConfirmed;
  };

  const confirmDeletion = ({ name, edits, parts = [], notes = [] }) => {
    const counts = summarizeDeletion(catalog, edits);
    const items = parts
      .filter(part => counts[part])
      .map(part => t(`parts.${part}`, { count: counts[part] }));
    return confirmEdits(edits, {
      icon: 'trash-outline',
      title: t('title', { name }),
      message: [
        ...notes,
        t(items.length > 0 ? 'withParts' : 'afterPublish'),
      ].join(' '),
      items,
      confirmLabel: t('confirm'),
    });
  };

  const confirmRemoval = (edits, name, pest, message) =>
    confirmEdits(edits, {
      icon: 'remove-circle-outline',
      title: t('removeTitle', { name, pestName: pest.name }),
      message,
      confirmLabel: t('confirmRemoval'),
    });

  const showRefusal = async (title, products) => {
    await showDialog({
      tone: 'warning',
      title,
      message: t('blockedMessage', { count: products.length }),
      items: products.map(product =>
        [product.name, formatProductCrops(catalog, product)]
          .filter(Boolean)
          .join(' · '),
      ),
    });
    return false;
  };

  return {
    requestCropDeletion: ({ id, name }) =>
      confirmDeletion({
        name,
        edits: deleteCrop(catalog, id),
        parts: ['pests', 'tradeProducts', ...PEST_PARTS],
      }),

    requestPestDeletion: ({ id, name }) =>
      confirmDeletion({
        name,
        edits: deletePest(catalog, id),
        parts: ['pestContents', ...PEST_PARTS, 'productTargets'],
      }),

    requestProductDeletion: product => {
      const pestCount = catalog.getProductPests(product.id).length;
      const cropNames = formatProductCrops(catalog, product);
      return confirmDeletion({
        name: product.name,
        edits: deleteProduct(catalog, product.id),
        notes:
          pestCount > 0
            ? [t('productNote', { count: pestCount, cropNames })]
            : [],
      });
    },

    requestIngredientDeletion: ({ id, name }) => {
      const products = getBlockingProducts(catalog, id);
      return products.length > 0
        ? showRefusal(t('blockedTitle', { name }), products)
        : confirmDeletion({
            name,
            edits: deleteIngredient(catalog, id),
            parts: ['efficacies'],
          });
    },

    requestGroupDeletion: group => {
      const count = getGroupIngredients(catalog, group).length;
      return confirmDeletion({
        name: formatGroups([group]),
        edits: deleteGroup(catalog, getRowKey('modeGroups', group)),
        notes: count > 0 ? [t('groupNote', { count })] : [],
      });
    },

    requestIngredientRemoval: ({ id, name }, pest) => {
      const products = getListingProducts(catalog, pest.id, id);
      return products.length > 0
        ? showRefusal(t('listedTitle', { name }), products)
        : confirmRemoval(
            removeIngredientFromPest(catalog, pest.id, id),
            name,
            pest,
            t('removeIngredient'),
          );
    },

    requestProductRemoval: ({ id, name }, pest) =>
      confirmRemoval(
        removeProductFromPest(catalog, id, pest.id),
        name,
        pest,
        t('removeProduct'),
      ),
  };
};
