// The react-native entry point needs a zlib package for PNG output. `raw` uses neither it nor the DOM.
import bwipjs from 'bwip-js/browser';

const QUIET_ZONE_MODULE_COUNT = 1;
/** Without this declaration, scanners read the bytes as ISO 8859-1. */
const UTF8_ECI = '^ECI000026';

/** An SVG path of the dark modules, in a square of `size` modules that includes the quiet zone. */
export interface DataMatrix {
  size: number;
  path: string;
}

export function encodeDataMatrix(text: string): DataMatrix {
  const prefix = /[^ -~]/.test(text) ? UTF8_ECI : '';
  const [symbol] = bwipjs.raw('datamatrix', prefix + text.replaceAll('^', '^^'), 'parsefnc');
  if (!symbol || !('pixs' in symbol)) throw new Error('bwipjs.raw returned no matrix symbol');

  const squares = symbol.pixs.map((isDark, index) => {
    const x = (index % symbol.pixx) + QUIET_ZONE_MODULE_COUNT;
    const y = Math.floor(index / symbol.pixx) + QUIET_ZONE_MODULE_COUNT;
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return { size: symbol.pixx + 2 * QUIET_ZONE_MODULE_COUNT, path: squares.join('') };
}
