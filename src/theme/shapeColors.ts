/** Map colours, which are the same in both themes because the base layer is behind them. */
export const SHAPE_COLORS = {
  saved: '#219DBB',
  drawing: '#FFB603',
  casing: '#023047',
  handle: '#FFFFFF',
  activeHandle: '#FA8400',
  crossing: '#D7362B',
};
