export const result = {
  editInputs: 'Edit inputs',
  midpoint: 'Planning midpoint',
  low: 'Low',
  high: 'High',
  inputs: '{{flag}} {{area}} · {{size}} · {{finish}} finish',
  rangeLabel: 'Planning range from {{low}} to {{high}}, with a midpoint of {{mid}}',
  works: 'Works',
  allowances: 'Allowances',
  allowancesDetail: '{{percent}} of the midpoint, already included',
  atypicalSize: 'This size is unusual for this kind of work, so the figure is less reliable.',
  newerData: 'Quoin has newer prices than this estimate was saved with.',
  updateTo: 'Update to {{amount}}',
  tiles: {
    schedule: '{{count}} numbered items',
    contingency: 'Plan for surprises',
    materials: 'Full guide',
    report: 'Share or print',
    markup: 'Price it for a client',
    clientTotal: 'Client total {{amount}}',
    quotes: 'Compare like for like',
    quoteCount_one: '1 quote',
    quoteCount_other: '{{count}} quotes',
  },
  previewMaterials: 'Preview the material guide',
  scope: '{{category}}: what it covers',
  included: 'Included',
  excluded: 'Not included',
} as const;

export const localPrices = {
  title: 'Published local range for this job',
  sources: '{{country}} · {{count}} sources · {{year}}',
  position: {
    above: 'This estimate is above local prices',
    below: 'This estimate is below local prices',
    within: 'Within published local prices',
  },
  use: 'Use local prices',
} as const;

export const conversion = {
  rough: 'A rough conversion',
  veryRough: 'A very rough conversion',
  ppp: 'This is a UK price scaled by local living costs. Building prices can be far higher or lower.',
  fxFallback:
    'There is no purchasing-power data for this country, so this is a UK price at an exchange rate. Local prices can be several times higher or lower.',
  highInflation: 'Prices here are rising fast, so the figure is probably too low.',
  useOwnRate: 'Use your own rate',
} as const;

export const priceBasis = {
  title: 'Price basis',
  change: 'Change rate',
  options: {
    baseline: 'UK baseline guide',
    ppp: 'Purchasing power',
    fxFallback: 'Currency fallback rate',
    localPrices: 'Published local prices',
    customRate: 'Your own rate',
  },
  midpoint: 'Midpoint {{amount}}',
  customDetail: 'Used as it is, with no finish or area factor',
  rateLabel: 'Your rate per {{unit}}',
  rateEmpty: 'Enter your rate.',
  rateEcho: '{{rate}} per {{unit}}',
  changed: {
    default: 'Repriced with the default basis.',
    localPrices: 'Repriced with local prices.',
    customRate: 'Repriced with your own rate.',
  },
  reset: 'The price basis is back to the default.',
} as const;

export const working = {
  title: 'How it’s worked out',
  baselineRate: 'UK baseline per m²',
  baselineSource: 'From published UK price guides, for a standard finish in a town',
  localRate: 'Typical local price per m²',
  localSource: 'The median of {{count}} published sources for {{country}}, {{year}}',
  size: 'Size',
  enteredSize: 'As you entered it',
  convertedSize: '{{size}}, converted',
  finish: '{{finish}} finish',
  finishSource: 'Quoin’s planning factor for the finish',
  areaSource: 'Quoin’s planning factor for the area',
  marketSources: {
    ppp: '{{currency}} per pound by purchasing power, World Bank, {{year}}',
    fxFallback: '{{currency}} per pound by exchange rate, HMRC, {{year}}',
  },
  derived: 'From the midpoint',
  costPerUnit: 'Cost per {{unit}}',
  shareOfMidpoint: '{{percent}} of the midpoint',
  allowances:
    '{{percent}} of the midpoint and part of it, for items that cannot be priced yet. The share grows with size, up to 12%.',
  finishes: 'The three finishes',
  chosen: 'Chosen',
  customFinishes: 'Your own rate gives the same midpoint for every finish.',
} as const;

export const schedule = {
  columns: { labour: 'Labour', material: 'Materials', prelims: 'Prelims' },
  total: 'Total (midpoint)',
  contingency: 'Contingency, {{percent}} on top',
  note: 'Preliminaries are the costs of running the job, such as set-up, scaffolding and waste. The split between items is indicative.',
} as const;

export const contingency = {
  recommended: 'Recommended',
  caption: '{{percent}} on top of the midpoint',
  setAside: 'Total to set aside',
  why: 'Why {{percent}}?',
  reasons: {
    structural:
      'Structural work depends on what nobody can see yet: the ground, the structure and the services. It needs more in reserve than the 10% for other jobs.',
    other:
      'This work leaves the structure alone, so surprises are smaller: a hidden leak, an uneven surface or a late change. Structural projects need 15%.',
  },
  tipsTitle: 'Making it last',
  tips: {
    separate: 'Keep it apart from the price you agree.',
    writing: 'Agree each extra in writing before it is done.',
    upgrades: 'Leave upgrades until the hidden work is finished.',
  },
} as const;

export const materials = {
  summary: '{{count}} main materials for {{size}}',
  unit: 'Unit: {{unit}}',
  perSizeUnit: 'Per {{unit}}',
  quantity: 'This project',
  unitCost: 'Unit cost',
  lockedCount: '{{count}} more materials',
  packSizes:
    'Local pack sizes and trade conventions may differ. Round up to whole packs, and check with your supplier before you order.',
  note: 'Quantities and unit costs are indicative and assume a standard finish. They are not an extra cost.',
} as const;
