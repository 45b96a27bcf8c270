import Joi from 'joi';
import { useState } from 'react';
import { useStore } from 'zustand';

import { FRAME_INSETS } from '@/components/offline/AreaFrame';
import { useServices } from '@/contexts/ServicesContext';
import { useForm, type Form } from '@/hooks/useForm';
import { usePreferences } from '@/hooks/usePreferences';
import type { Viewport } from '@/services/geo/projection';
import { getViewportBounds } from '@/services/map/viewport';
import type { ViewportTracker } from '@/services/map/ViewportTracker';
import { formatStorageSize, suggestAreaName } from '@/services/offline/describeArea';
import {
  estimateDownload,
  findLimitMessage,
  getFreeBytes,
  MAX_TILE_COUNT,
} from '@/services/offline/estimateDownload';
import { buildNameSchema } from '@/services/validation/textSchemas';
import type { AreaCoverage, ZoomRange } from '@/types/offline';
import { formatNumber } from '@/utils/formatNumber';

const DEFAULT_ZOOM_RANGE: ZoomRange = { minZoom: 8, maxZoom: 16 };
const AREA_SCHEMA = Joi.object<{ name: string }>({ name: buildNameSchema('Name') });

interface AreaForm {
  form: Form<{ name: string }>;
  zoomRange: ZoomRange;
  setZoomRange: (zoomRange: ZoomRange) => void;
  stats: { label: string; value: string }[];
  limitMessage: string | null;
  canDownload: boolean;
}

/** Estimates the download for the framed part of the map, and queues it on submit. */
export function useAreaForm(tracker: ViewportTracker, onQueued: () => void): AreaForm {
  const { offlineAreas, mapTokenStatus } = useServices();
  const { baseLayer } = usePreferences();
  const areas = useStore(offlineAreas.areas);
  const isTokenAccepted = useStore(mapTokenStatus) === 'accepted';
  const settledViewport = useStore(tracker.settled);
  const [zoomRange, setZoomRange] = useState(DEFAULT_ZOOM_RANGE);

  function getCoverage(viewport: Viewport): AreaCoverage {
    return { ...zoomRange, baseLayer, bounds: getViewportBounds(viewport, FRAME_INSETS) };
  }

  const form = useForm({
    initialValues: { name: suggestAreaName(areas) },
    schema: AREA_SCHEMA,
    async onSubmit({ name }) {
      const viewport = tracker.live.getState();
      if (!viewport) return;

      await offlineAreas.addArea(name, getCoverage(viewport));
      onQueued();
    },
  });

  const coverage = settledViewport && getCoverage(settledViewport);
  const estimate = coverage ? estimateDownload(coverage) : { tileCount: 0, sizeBytes: 0 };
  const limitMessage = coverage && findLimitMessage(coverage, areas);
  const stats = [
    {
      label: 'Tiles',
      value: `${formatNumber(estimate.tileCount)} of ${formatNumber(MAX_TILE_COUNT)}`,
    },
    { label: 'Est. size', value: formatStorageSize(estimate.sizeBytes) },
    { label: 'Space left', value: formatStorageSize(getFreeBytes(areas)) },
  ];
  const canDownload = coverage !== null && limitMessage === null && isTokenAccepted;

  return { form, zoomRange, setZoomRange, stats, limitMessage, canDownload };
}
