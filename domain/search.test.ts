import { buildProject } from '@/tests/support/builders';

import { MARKETS } from './referenceData';
import { searchMarkets, searchProjects, sortProjects } from './search';
import { CATEGORIES } from './types';

const findCodes = (text) => searchMarkets(text).map((market) => market.countryCode);
const getNames = (projects) => projects.map((project) => project.name);

describe('searchMarkets', () => {
  it.each([
    ['UK', 'GB'],
    ['england', 'GB'],
    ['USA', 'US'],
    ['u.s.a.', 'US'],
    ['UAE', 'AE'],
    ['Deutschland', 'DE'],
    ['Turkey', 'TR'],
    ['turkiye', 'TR'],
    ['TÜRKİYE', 'TR'],
    ["cote d'ivoire", 'CI'],
    ['trinidad and tobago', 'TT'],
    ['  new   zealand ', 'NZ'],
    ['jpy', 'JP'],
    ['الكويت', 'KW'],
  ])('ranks first for %j the market %s', (text, expectedCode) => {
    expect(findCodes(text)[0]).toBe(expectedCode);
  });

  it.each(['name', 'countryCode'])('ranks every market first for its own %s', (field) => {
    const firstResults = MARKETS.map((market) => searchMarkets(market[field])[0]);
    expect(firstResults).toEqual(MARKETS);
  });

  it('finds every market of a currency', () => {
    expect(findCodes('EUR')).toEqual(expect.arrayContaining(['DE', 'FR', 'IE']));
  });

  it('returns all 175 markets for a blank query', () => {
    expect(searchMarkets(' ')).toHaveLength(175);
  });

  it('returns nothing when no market matches', () => {
    expect(searchMarkets('[*zz')).toEqual([]);
  });
});

describe('searchProjects', () => {
  const labels = {
    ...Object.fromEntries(CATEGORIES.map((category) => [category, category])),
    decorating: 'Painting & décor',
  };
  const projects = [
    buildProject({ name: 'Café', clientName: 'Example Ltd', siteAddress: '1 High Street' }),
    buildProject({ name: 'Hall', category: 'decorating' }),
  ];

  it.each([
    ['CAFE', ['Café']],
    ['high example', ['Café']],
    ['extension', ['Café']],
    ['painting & décor', ['Hall']],
    ['hall high', []],
    ['', ['Café', 'Hall']],
  ])('finds for %j the projects %j', (text, expectedNames) => {
    expect(getNames(searchProjects(projects, text, (category) => labels[category]))).toEqual(
      expectedNames,
    );
  });
});

describe('sortProjects', () => {
  it.each([
    ['updated', 'updatedAt'],
    ['created', 'createdAt'],
  ])('puts the most recently %s first', (order, field) => {
    const projects = [
      buildProject({ name: 'Older' }),
      buildProject({ name: 'Newer', [field]: '2026-04-01T00:00:00.000Z' }),
    ];
    expect(getNames(sortProjects(projects, order))).toEqual(['Newer', 'Older']);
  });

  it('orders names without case or accents, and numbers by value', () => {
    const projects = ['Plot 10', 'plot 2', 'Écurie'].map((name) => buildProject({ name }));
    expect(getNames(sortProjects(projects, 'name'))).toEqual(['Écurie', 'plot 2', 'Plot 10']);
  });

  it('ignores the client when ordering names', () => {
    const projects = [
      buildProject({ name: 'Loft B' }),
      buildProject({ name: 'Loft', clientName: 'Zeta Ltd' }),
    ];
    expect(getNames(sortProjects(projects, 'name'))).toEqual(['Loft', 'Loft B']);
  });

  it('orders midpoints from the highest within each currency', () => {
    const projects = [
      buildProject({ name: 'Small', size: 10 }),
      buildProject({ name: 'Rupiah', countryCode: 'ID' }),
      buildProject({ name: 'Large', size: 50 }),
    ];
    expect(getNames(sortProjects(projects, 'midpoint'))).toEqual(['Large', 'Small', 'Rupiah']);
  });
});
