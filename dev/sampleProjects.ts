import dayjs from 'dayjs';

import { createProject, type ProjectInput } from '@/domain/project';
import { SCHEDULE_TEMPLATES } from '@/domain/referenceData';
import { CALENDAR_DATE_FORMAT } from '@/domain/schemas';
import type { Project, Quote } from '@/domain/types';

const COMMON_INPUT = {
  countryCode: 'GB',
  areaType: 'town',
  unit: 'm2',
  finish: 'standard',
} as const;

const SAMPLE_INPUTS: Record<string, ProjectInput> = {
  extension: { ...COMMON_INPUT, name: 'Rear extension', category: 'extension', size: 25 },
  kitchen: { ...COMMON_INPUT, name: 'Mill Lane kitchen', category: 'kitchen', size: 15 },
  roof: {
    ...COMMON_INPUT,
    name: 'Ranch house roof',
    countryCode: 'US',
    category: 'roofing',
    size: 2000,
    unit: 'ft2',
  },
  bathroom: {
    ...COMMON_INPUT,
    name: 'Taipei bathroom',
    countryCode: 'TW',
    category: 'bathroom',
    size: 5,
  },
  villa: {
    name: 'Hillside villa with courtyard, guest wing and a roof terrace',
    countryCode: 'LB',
    areaType: 'city',
    category: 'newBuild',
    size: 2000,
    unit: 'm2',
    finish: 'premium',
  },
};

/** One quote that is cheap only on paper, one ordinary one and one outlier. */
export function createSampleQuotes({ id, category, snapshot }: Project): Quote[] {
  const itemIds = SCHEDULE_TEMPLATES[category].map((item) => item.id);
  return [
    { label: 'A', factor: 0.86, includedItemIds: itemIds.slice(0, -2), excludedTaxPct: 20 },
    { label: 'B', factor: 1.07, includedItemIds: itemIds, excludedTaxPct: null },
    { label: 'C', factor: 1.3, includedItemIds: itemIds, excludedTaxPct: null },
  ].map(({ label, factor, ...fields }, index) => ({
    ...fields,
    id: `${id}-${label}`,
    contractorLabel: `Contractor ${label}`,
    amount: Math.round(snapshot.mid * factor),
    currency: snapshot.currency,
    receivedOn: dayjs()
      .subtract(7 - index * 2, 'day')
      .format(CALENDAR_DATE_FORMAT),
    scopeNotes: '',
    category,
  }));
}

export function createSampleProjects(): Project[] {
  return Object.entries(SAMPLE_INPUTS).map(([key, input], index) => {
    const timestamp = dayjs()
      .subtract(index * 3, 'day')
      .toISOString();
    const project = createProject(input, { id: `sample-${key}`, markupPct: 15, timestamp });
    const hasQuotes = key === 'extension' || key === 'villa';
    return hasQuotes ? { ...project, quotes: createSampleQuotes(project) } : project;
  });
}
