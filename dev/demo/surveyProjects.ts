import { range, round } from 'es-toolkit';

import {
  buildDemoAsset,
  buildDemoSample,
  formatCode,
  getRandom,
  type DemoProject,
} from '@dev/demo/demoRecords';
import { listParcelSites, listRiverSites, pickEvenly } from '@dev/demo/sites';
import { buildField } from '@dev/testing/builders';

export function buildSoilProject(): DemoProject {
  const carbon = buildField({
    label: 'Organic carbon',
    unit: '%',
    required: true,
    min: 0,
    max: 100,
  });
  const depth = buildField({
    label: 'Core depth',
    unit: 'cm',
    isInteger: true,
    min: 0,
    sortIndex: 1,
  });
  const texture = buildField({
    label: 'Texture',
    type: 'choice',
    options: ['Sand', 'Loam', 'Clay'],
    sortIndex: 2,
  });
  const assets = pickEvenly(listParcelSites('pasture'), 48).map((site, index) =>
    buildDemoAsset(site, { name: `Plot ${index + 1}`, code: formatCode('P', index) }),
  );

  const samples = assets.flatMap((asset) => {
    const carbonPercent = 1.5 + getRandom() * 2.5;
    return [75, 40, 5].map((dayOffset) =>
      buildDemoSample(asset, dayOffset, {
        [carbon.id]: round(carbonPercent + getRandom() * 0.3, 2),
        [depth.id]: 30,
        [texture.id]: carbonPercent > 3 ? 'Clay' : 'Loam',
      }),
    );
  });

  return {
    name: 'Soil carbon plots',
    description: 'Topsoil cores from grazed paddocks.',
    defaultMarkerColor: '#FFB603',
    fields: [carbon, depth, texture],
    assets,
    samples,
    shapes: [],
  };
}

export function buildRiverProject(): DemoProject {
  const oxygen = buildField({ label: 'Dissolved oxygen', unit: 'mg/L', required: true, min: 0 });
  const temperature = buildField({ label: 'Water temperature', unit: '°C', sortIndex: 1 });
  const algae = buildField({ label: 'Algae visible', type: 'boolean', sortIndex: 2 });
  const assets = pickEvenly(listRiverSites(), 14).map((site, index) =>
    buildDemoAsset(site, { name: `Alder River ${index + 1}`, code: formatCode('W', index) }),
  );

  const samples = assets.flatMap((asset) =>
    range(10).map((weekOffset) => {
      const temperatureC = 23 - weekOffset * 0.7 + getRandom() * 2;
      return buildDemoSample(asset, weekOffset * 7 + 2, {
        [oxygen.id]: round(13 - temperatureC * 0.27 + getRandom(), 1),
        [temperature.id]: round(temperatureC, 1),
        [algae.id]: temperatureC > 23.5,
      });
    }),
  );

  return {
    name: 'River water quality',
    description: 'Weekly readings along the Alder River.',
    defaultMarkerColor: '#7B54C9',
    fields: [oxygen, temperature, algae],
    assets,
    samples,
    shapes: [],
  };
}
