import { calculateEstimate } from './estimate';
import { DATA_VERSION } from './referenceData';
import { UNITS_PER_M2 } from './size';
import type { EstimateInput, EstimateSnapshot, PriceBasis, Project } from './types';

/** What the wizard collects. */
export type ProjectInput = Omit<EstimateInput, 'priceBasis'> & { name: string };

const PRICING_FIELDS = ['countryCode', 'areaType', 'category', 'size', 'unit', 'finish'] as const;

/** A caller may pass a whole, possibly stale, project; its other fields must not be saved. */
function pickInputFields(input: ProjectInput): ProjectInput {
  const { name, countryCode, areaType, category, size, unit, finish } = input;
  return { name, countryCode, areaType, category, size, unit, finish };
}

export function createProject(
  input: ProjectInput,
  { id, markupPct, timestamp }: { id: string; markupPct: number; timestamp: string },
): Project {
  const fields = pickInputFields(input);
  return {
    ...fields,
    id,
    markupPct,
    clientName: '',
    siteAddress: '',
    snapshot: calculateEstimate(fields),
    quotes: [],
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function applyPriceBasis(project: Project, priceBasis: PriceBasis | undefined): Project {
  const updated = { ...project, priceBasis };
  return { ...updated, snapshot: calculateEstimate(updated) };
}

/** A rate belongs to one country and one kind of work, so changing either resets the basis. */
export function resolvePriceBasis(project: Project, input: ProjectInput): PriceBasis | undefined {
  const { priceBasis } = project;
  if (input.countryCode !== project.countryCode || input.category !== project.category) {
    return undefined;
  }
  if (priceBasis?.type !== 'customRate' || input.unit === project.unit) return priceBasis;
  const ratePerM2 = priceBasis.ratePerUnit * UNITS_PER_M2[project.unit];
  return { type: 'customRate', ratePerUnit: ratePerM2 / UNITS_PER_M2[input.unit] };
}

function hasPricingChange(project: Project, input: ProjectInput): boolean {
  return PRICING_FIELDS.some((field) => input[field] !== project[field]);
}

/** Goes back to the basis of `previous`, with its saved figures unless an input has changed since. */
export function restorePriceBasis(project: Project, previous: Project): Project {
  return hasPricingChange(previous, project)
    ? applyPriceBasis(project, resolvePriceBasis(previous, project))
    : { ...project, priceBasis: previous.priceBasis, snapshot: previous.snapshot };
}

/** Reprices only when a pricing input changed. */
export function applyProjectInput(project: Project, input: ProjectInput): Project {
  const updated = { ...project, ...pickInputFields(input) };
  return hasPricingChange(project, input)
    ? applyPriceBasis(updated, resolvePriceBasis(project, input))
    : updated;
}

/** The estimate from the bundled data, when that data is newer and gives another figure. */
export function findNewerEstimate(project: Project): EstimateSnapshot | null {
  if (project.snapshot.dataVersion >= DATA_VERSION) return null;
  const snapshot = calculateEstimate(project);
  const { mid, currency } = project.snapshot;
  return snapshot.mid === mid && snapshot.currency === currency ? null : snapshot;
}

/** A backup merge keeps the newer `updatedAt`, so it must advance even if the clock went back. */
export function getNextTimestamp(previous: string | null, now: number): string {
  return new Date(previous === null ? now : Math.max(now, Date.parse(previous) + 1)).toISOString();
}
