import { allocateByWeights } from './money';
import { applyMarketWording, SCHEDULE_TEMPLATES, type ScheduleTemplateItem } from './referenceData';
import type { Category, CostComponent, CostSplit, Project } from './types';

export interface ScheduleItem extends CostSplit, Omit<ScheduleTemplateItem, 'weights'> {
  /** Counts from 1. */
  number: number;
  total: number;
}

/** Splits each of the snapshot's three totals across the items, so rows and columns both add up. */
export function buildSchedule(category: Category, snapshot: CostSplit): ScheduleItem[] {
  const template = SCHEDULE_TEMPLATES[category];
  const allocateComponent = (component: CostComponent) =>
    allocateByWeights(
      snapshot[component],
      template.map((item) => item.weights[component]),
    );
  const labourValues = allocateComponent('labour');
  const materialValues = allocateComponent('material');
  const prelimsValues = allocateComponent('prelims');

  return template.map(({ id, title, description, us }, index) => {
    const labour = labourValues[index]!;
    const material = materialValues[index]!;
    const prelims = prelimsValues[index]!;
    const total = labour + material + prelims;
    return { id, title, description, us, number: index + 1, labour, material, prelims, total };
  });
}

/** The schedule of a saved project, in the trade terms of its country. */
export function buildProjectSchedule(project: Project): ScheduleItem[] {
  return buildSchedule(project.category, project.snapshot).map((item) =>
    applyMarketWording(item, project.countryCode),
  );
}
