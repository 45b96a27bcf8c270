/** Every base style uses this font stack, so its glyphs are in the cache and in each offline pack. */
export const LABEL_FONT = { 'text-font': ['DIN Pro Medium', 'Arial Unicode MS Regular'] };
