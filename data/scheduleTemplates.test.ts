import { CATEGORIES, COST_COMPONENTS } from '@/domain/types';

import templates from './scheduleTemplates.json';

const BRITISH_TERMS = /\b(worktops?|skirting|skips?|snags|emulsion|loft|taps?|storey|vapour)\b/i;

function getWeights(id) {
  return Object.values(templates)
    .flat()
    .find((item) => item.id === id).weights;
}

test('has one template per category', () => {
  expect(Object.keys(templates)).toEqual(CATEGORIES);
});

describe.each(CATEGORIES)('%s', (category) => {
  const items = templates[category];
  const usItems = items.map((item) => ({ ...item, ...item.us }));

  test('has 8 to 14 items', () => {
    expect(items.length).toBeGreaterThanOrEqual(8);
    expect(items.length).toBeLessThanOrEqual(14);
  });

  test('matches the ScheduleTemplateItem shape with and without US overrides', () => {
    for (const item of [...items, ...usItems]) {
      expect({ ...item, us: undefined }).toEqual({
        id: expect.stringMatching(new RegExp(`^${category}\\.[a-z][A-Za-z]+$`)),
        title: expect.stringMatching(/^[A-Z].{2,27}$/),
        description: expect.stringMatching(/^[A-Z].{10,68}\.$/),
        weights: expect.any(Object),
      });
    }
  });

  test('has unique ids', () => {
    expect(new Set(items.map((item) => item.id)).size).toBe(items.length);
  });

  test('has non-negative integer weights', () => {
    const weights = items.flatMap((item) => Object.values(item.weights));
    expect(weights.filter((weight) => !Number.isInteger(weight) || weight < 0)).toEqual([]);
  });

  test('has no item whose weights are all zero', () => {
    expect(items.filter((item) => Math.max(...Object.values(item.weights)) === 0)).toEqual([]);
  });

  test.each(COST_COMPONENTS)('has %s weights that sum to 100', (component) => {
    expect(items.reduce((sum, item) => sum + item.weights[component], 0)).toBe(100);
  });

  test('has no British trade term after US overrides', () => {
    for (const item of usItems) {
      expect(`${item.title} ${item.description}`).not.toMatch(BRITISH_TERMS);
    }
  });
});

test('assigns no material to strip-out', () => {
  for (const category of ['kitchen', 'bathroom', 'loftConversion', 'roofing']) {
    expect(getWeights(`${category}.stripOut`).material).toBe(0);
  }
});

test('gives kitchen units the largest material weight', () => {
  const materialWeights = templates.kitchen.map((item) => item.weights.material);
  expect(getWeights('kitchen.units').material).toBe(Math.max(...materialWeights));
});

test('shares no title between extension and newBuild', () => {
  const extensionTitles = templates.extension.map((item) => item.title);
  expect(templates.newBuild.filter((item) => extensionTitles.includes(item.title))).toEqual([]);
});
