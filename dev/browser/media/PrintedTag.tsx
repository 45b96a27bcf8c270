import bwipjs from 'bwip-js/browser';
import { useMemo, type ReactNode } from 'react';

const MAX_CAPTION_LENGTH = 10;

/** A data matrix tag, scaled with the shorter side of the camera view as the scan frame is. */
export function PrintedTag({
  text,
  isInsideFrame,
}: {
  text: string;
  isInsideFrame: boolean;
}): ReactNode {
  const symbolUri = useMemo(
    () => `data:image/svg+xml,${encodeURIComponent(bwipjs.toSVG({ bcid: 'datamatrix', text }))}`,
    [text],
  );

  return (
    <svg viewBox="-50 -50 100 100" width="100%" height="100%" style={{ position: 'absolute' }}>
      <g transform={isInsideFrame ? 'rotate(-5)' : 'translate(-44 -36) rotate(-14)'}>
        <rect x={-16} y={-18} width={34} height={40} rx={3} fill="#00000040" />
        <rect x={-17} y={-20} width={34} height={40} rx={2.4} fill="#F4F0E4" />
        <image href={symbolUri} x={-12.5} y={-16} width={25} height={25} />
        <text y={16} textAnchor="middle" fontFamily="sans-serif" fontSize={4.6} fontWeight="bold">
          {text.slice(0, MAX_CAPTION_LENGTH)}
        </text>
      </g>
    </svg>
  );
}
