import { useWindowDimensions } from 'react-native';
import { GAP } from '../theme';
import { useContentStyle } from './useContentStyle';

const MAX_GRID_WIDTH = 1100;
const MAX_PHONE_WIDTH = 430;
const MIN_TABLET_SIDE = 600;
const TILE_WIDTHS = { phone: 125, regular: 175, tablet: 220, large: 320 };

const getTileSize = (width, height) => {
  if (Math.min(width, height) >= MIN_TABLET_SIDE) {
    return 'tablet';
  }
  return width <= MAX_PHONE_WIDTH ? 'phone' : 'regular';
};

/** Returns FlatList props and the tile width for a grid that suits the window. */
export const useGridLayout = ({ hasLargeTiles = false } = {}) => {
  const { width, height, fontScale } = useWindowDimensions();
  const contentContainerStyle = useContentStyle(MAX_GRID_WIDTH);
  const gridWidth = width - 2 * contentContainerStyle.paddingHorizontal;
  const tileSize = hasLargeTiles ? 'large' : getTileSize(width, height);
  const minTileWidth = TILE_WIDTHS[tileSize] * Math.max(fontScale, 1);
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
