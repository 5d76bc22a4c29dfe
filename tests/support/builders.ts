import dayjs from 'dayjs';

import type { Backup } from '@/domain/backup';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { calculateEstimate } from '@/domain/estimate';
import { createProject, type ProjectInput } from '@/domain/project';
import { SCHEDULE_TEMPLATES } from '@/domain/referenceData';
import { getMarketUnit } from '@/domain/size';
import type { BusinessProfile, Entitlement, Project, Quote } from '@/domain/types';

import type { FakeStorage } from './fakeStorage';

export const TIMESTAMP = '2026-03-02T09:00:00.000Z';
/** A PNG of one pixel. */
export const LOGO_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** A UK town standard extension of 25 m², whose midpoint is £71,250. */
export function buildProjectInput(fields: Partial<ProjectInput> = {}): ProjectInput {
  const { countryCode = 'GB' } = fields;
  return {
    name: 'Rear extension',
    countryCode,
    areaType: 'town',
    category: 'extension',
    size: 25,
    unit: getMarketUnit(countryCode),
    finish: 'standard',
    ...fields,
  };
}

/** Prices the project from its fields, unless `fields.snapshot` is given. */
export function buildProject(fields: Partial<Project> = {}): Project {
  const project = createProject(buildProjectInput(fields), {
    id: 'project-1',
    markupPct: 0,
    timestamp: TIMESTAMP,
  });
  return { ...project, snapshot: calculateEstimate({ ...project, ...fields }), ...fields };
}

/** A project of 10 m² at a custom rate, so that its midpoint is `mid`. */
export function buildProjectWithMidpoint(mid: number, fields: Partial<Project> = {}): Project {
  const priceBasis = { type: 'customRate', ratePerUnit: mid / 10 } as const;
  return buildProject({ size: 10, priceBasis, ...fields });
}

/** Projects with ids `project-1`, `project-2`, … and names "Project 1", "Project 2", … */
export function buildProjects(count: number): Project[] {
  return Array.from({ length: count }, (_, index) =>
    buildProject({ id: `project-${index + 1}`, name: `Project ${index + 1}` }),
  );
}

/** A quote that includes tax and every schedule item of its category. */
export function buildQuote(fields: Partial<Quote> = {}): Quote {
  const { category = 'extension' } = fields;
  return {
    id: 'quote-1',
    contractorLabel: 'Builder A',
    amount: 70_000,
    currency: 'GBP',
    receivedOn: '2026-03-01',
    scopeNotes: '',
    category,
    includedItemIds: SCHEDULE_TEMPLATES[category].map((item) => item.id),
    excludedTaxPct: null,
    ...fields,
  };
}

export function buildProfile(fields: Partial<BusinessProfile> = {}): BusinessProfile {
  return {
    name: 'Example Building Ltd',
    phone: '020 7946 0000',
    email: 'office@example.com',
    address: '1 Example Street',
    terms: 'Valid for 30 days.',
    defaultMarkupPct: 0,
    logoFileName: null,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

/** Verified at the current time. A pass is unassigned unless `fields.passProjectId` is given. */
export function buildEntitlement(
  state: 'free' | 'pass' | 'trade' | 'lapsed',
  fields: Partial<Entitlement> = {},
): Entitlement {
  const now = dayjs();
  const fieldsByState: Record<typeof state, Partial<Entitlement>> = {
    free: {},
    pass: { tier: 'pass', hasPass: true },
    trade: {
      tier: 'trade',
      hadTradeSubscription: true,
      tradeExpiresAt: now.add(30, 'day').toISOString(),
    },
    lapsed: {
      tier: fields.hasPass ? 'pass' : 'free',
      hadTradeSubscription: true,
      tradeExpiresAt: now.subtract(1, 'day').toISOString(),
    },
  };
  return {
    ...FREE_ENTITLEMENT,
    lastVerifiedAt: now.toISOString(),
    ...fieldsByState[state],
    ...fields,
  };
}

export function buildBackup(fields: Partial<Backup> = {}): Backup {
  return { exportedAt: TIMESTAMP, projects: [], business: null, ...fields };
}

export interface StorageSeed {
  projects?: Project[];
  profile?: BusinessProfile;
  entitlement?: Entitlement;
}

export function encodeRecord(data: unknown, formatVersion = 1): string {
  return JSON.stringify({ formatVersion, data });
}

/** Stores records as an earlier launch would have. */
export function seedStorage({ entries }: FakeStorage, seed: StorageSeed): void {
  const { projects = [], profile, entitlement } = seed;
  for (const project of projects) entries.set(`quoin/project/${project.id}`, encodeRecord(project));
  if (profile) entries.set('quoin/business/profile', encodeRecord(profile));
  if (entitlement) {
    const cache = { entitlement, pendingPassProjectId: null };
    entries.set('quoin/entitlement/cache', encodeRecord(cache));
  }
}
