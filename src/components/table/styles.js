import { GUTTER, SHADOWS, createStylesHook } from '../../theme';

export const useTableStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    minHeight: 52,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  cell: { justifyContent: 'center', paddingHorizontal: 9, paddingVertical: 8 },
  frozen: {
    zIndex: 1,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.frozenColumn,
  },
  firstCell: { flexGrow: 1, paddingLeft: GUTTER },
}));
