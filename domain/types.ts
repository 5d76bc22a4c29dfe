export const AREA_TYPES = ['rural', 'town', 'city'] as const;
export const CATEGORIES = [
  'kitchen',
  'bathroom',
  'extension',
  'newBuild',
  'loftConversion',
  'roofing',
  'flooring',
  'decorating',
] as const;
export const FINISHES = ['basic', 'standard', 'premium'] as const;
export const SIZE_UNITS = ['m2', 'ft2'] as const;
export const COST_COMPONENTS = ['labour', 'material', 'prelims'] as const;
export const TIERS = ['free', 'pass', 'trade'] as const;

export type AreaType = (typeof AREA_TYPES)[number];
export type Category = (typeof CATEGORIES)[number];
export type Finish = (typeof FINISHES)[number];
export type SizeUnit = (typeof SIZE_UNITS)[number];
export type CostComponent = (typeof COST_COMPONENTS)[number];
export type CostSplit = Record<CostComponent, number>;
export type Tier = (typeof TIERS)[number];

/** Replaces purchasing-power conversion. `ratePerUnit` is per the project's own `unit`. */
export type PriceBasis = { type: 'localPrices' } | { type: 'customRate'; ratePerUnit: number };

export interface EstimateInput {
  countryCode: string;
  areaType: AreaType;
  category: Category;
  size: number;
  unit: SizeUnit;
  finish: Finish;
  priceBasis?: PriceBasis;
}

/** Amounts are whole units of `currency`. */
export interface EstimateSnapshot extends CostSplit {
  low: number;
  mid: number;
  high: number;
  currency: string;
  /** A part of `mid`, not an addition to it. */
  allowances: number;
  contingencyPct: number;
  sourceType: 'ppp' | 'fxFallback';
  dataYear: number;
  dataVersion: number;
}

export interface Quote {
  id: string;
  contractorLabel: string;
  amount: number;
  currency: string;
  /** A calendar date, `YYYY-MM-DD`. */
  receivedOn: string;
  scopeNotes: string;
  /** The category whose schedule `includedItemIds` refers to. */
  category: Category;
  includedItemIds: string[];
  /** The tax rate that `amount` leaves out, or `null` when `amount` includes tax. */
  excludedTaxPct: number | null;
}

export interface Project extends EstimateInput {
  id: string;
  name: string;
  markupPct: number;
  clientName: string;
  siteAddress: string;
  snapshot: EstimateSnapshot;
  quotes: Quote[];
  createdAt: string;
  updatedAt: string;
}

export interface BusinessDetails {
  name: string;
  phone: string;
  email: string;
  address: string;
  terms: string;
  defaultMarkupPct: number;
}

export interface BusinessProfile extends BusinessDetails {
  /** A name in the document directory, because iOS moves that directory on update. */
  logoFileName: string | null;
  /** `null` until the profile is first saved. */
  updatedAt: string | null;
}

export interface Entitlement {
  /** The highest product that was active at `lastVerifiedAt`. */
  tier: Tier;
  hasPass: boolean;
  hadTradeSubscription: boolean;
  passProjectId: string | null;
  /** `null` without a subscription, and on Android, which reports no expiry. */
  tradeExpiresAt: string | null;
  /** `null` until the app store first answers. */
  lastVerifiedAt: string | null;
}

/** A report's paper, in points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}
