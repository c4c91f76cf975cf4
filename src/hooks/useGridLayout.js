import { useWindowDimensions } from 'react-native';
import { GAP } from '../theme';
import { useContentStyle } from './useContentStyle';

const MAX_GRID_WIDTH = 1100;
const MAX_PHONE_GRID_WIDTH = 370;
const TILE_WIDTHS = { phone: 125, regular: 175, large: 320 };

/** Returns FlatList props and the tile width for a grid that suits the window. */
export const useGridLayout = ({ hasLargeTiles = false } = {}) => {
  const { width, fontScale } = useWindowDimensions();
  const contentContainerStyle = useContentStyle(MAX_GRID_WIDTH);
  const gridWidth = width - 2 * contentContainerStyle.paddingHorizontal;
  const smallSize = gridWidth <= MAX_PHONE_GRID_WIDTH ? 'phone' : 'regular';
  const minTileWidth =
    TILE_WIDTHS[hasLargeTiles ? 'large' : smallSize] * Math.max(fontScale, 1);
  const numColumns = Math.max(
    1,
    Math.floor((gridWidth + GAP) / (minTileWidth + GAP)),
  );
  return {
    tileWidth: (gridWidth - GAP * (numColumns - 1)) / numColumns,
    listProps: {
      numColumns,
      contentContainerStyle,
      columnWrapperStyle: numColumns > 1 ? { gap: GAP } : undefined,
    },
  };
};
