/** From the lowest value to the highest. */
export const HEATMAP_COLORS = ['#219DBB', '#8DC9E5', '#FFB603', '#FA8400', '#D7362B'] as const;
export const HEATMAP_EDGE_COLOR = 'rgba(33, 157, 187, 0)';

/** Drawn over satellite imagery in the dark theme. */
export const IMAGERY_DIMMING_COLOR = 'rgba(2, 14, 22, 0.35)';
export const DARK_CONTOUR_COLOR = 'rgba(176, 141, 92, 0.5)';
