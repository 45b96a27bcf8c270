import { getStyleId } from '@/services/map/baseLayers';
import type { MapAdapters } from '@/types/mapAdapters';

const STYLE_URL = `https://api.mapbox.com/styles/v1/${getStyleId('monochrome', 'light')}`;
const REJECTION_STATUSES = [401, 403];

/** Requests a style, because the map view's `onMapLoadingError` never fires on Android. */
export const checkMapToken: MapAdapters['checkMapToken'] = (token) =>
  fetch(`${STYLE_URL}?access_token=${encodeURIComponent(token)}`).then(
    ({ ok, status }) => {
      if (ok) return 'accepted';
      return REJECTION_STATUSES.includes(status) ? 'rejected' : 'unknown';
    },
    () => 'unknown',
  );
