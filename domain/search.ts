import { MARKETS, type MarketRecord } from './referenceData';
import { CATEGORIES, type Project } from './types';

export const PROJECT_SORT_ORDERS = ['updated', 'created', 'name', 'midpoint'] as const;
export type ProjectSortOrder = (typeof PROJECT_SORT_ORDERS)[number];

/** Drops case, accents and punctuation, so "cote d'ivoire" matches "Côte d’Ivoire". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.,'’()]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[\s-]+/g, ' ')
    .trim();
}

/** Caches by object identity. Records are immutable, so an entry never goes stale. */
function memoizeByRecord<Key extends object, Value>(compute: (key: Key) => Value) {
  const cache = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

const getMarketTerms = memoizeByRecord((market: MarketRecord) =>
  [market.name, market.countryCode, ...market.aliases].map(normalizeSearchText),
);

const getProjectSearchText = memoizeByRecord((project: Project) =>
  normalizeSearchText(`${project.name} ${project.clientName} ${project.siteAddress}`),
);

/** Pads numbers, so that "Plot 2" sorts before "Plot 10". */
const getNameSortKey = memoizeByRecord((project: Project) =>
  normalizeSearchText(project.name).replace(/\d+/g, (digits) => digits.padStart(10, '0')),
);

/** Lower is better; -1 is no match. */
function rankMarket(market: MarketRecord, query: string): number {
  const terms = getMarketTerms(market);
  return [
    terms.includes(query),
    terms[0]?.startsWith(query),
    market.currency.toLowerCase() === query,
    terms.some((term) => term.startsWith(query)),
    terms.some((term) => term.includes(query)),
  ].indexOf(true);
}

export function searchMarkets(text: string): MarketRecord[] {
  const query = normalizeSearchText(text);
  if (query === '') return MARKETS;
  return MARKETS.map((market) => ({ market, rank: rankMarket(market, query) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ market }) => market);
}

/** Keeps the projects whose name, client, address or category label holds every typed word. */
export function searchProjects(
  projects: Project[],
  text: string,
  getCategoryLabel: (category: Project['category']) => string,
): Project[] {
  const words = normalizeSearchText(text).split(' ').filter(Boolean);
  if (words.length === 0) return projects;
  const labels = new Map(
    CATEGORIES.map((category) => [category, normalizeSearchText(getCategoryLabel(category))]),
  );
  return projects.filter((project) =>
    words.every(
      (word) =>
        getProjectSearchText(project).includes(word) ||
        labels.get(project.category)?.includes(word),
    ),
  );
}

function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

const PROJECT_COMPARATORS: Record<ProjectSortOrder, (first: Project, second: Project) => number> = {
  updated: (first, second) => compareText(second.updatedAt, first.updatedAt),
  created: (first, second) => compareText(second.createdAt, first.createdAt),
  name: (first, second) => compareText(getNameSortKey(first), getNameSortKey(second)),
  // Amounts in different currencies are not comparable, so each currency stays together.
  midpoint: (first, second) =>
    compareText(first.snapshot.currency, second.snapshot.currency) ||
    second.snapshot.mid - first.snapshot.mid,
};

export function sortProjects(projects: Iterable<Project>, order: ProjectSortOrder): Project[] {
  return [...projects].sort(PROJECT_COMPARATORS[order]);
}
