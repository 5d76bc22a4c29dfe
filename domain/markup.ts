import { calculateBudget, calculateContingency } from './estimate';
import { allocateByWeights, calculatePercentage } from './money';
import { buildProjectSchedule } from './schedule';
import type { EstimateSnapshot, Project } from './types';

export const MARKUP_LIMITS = { min: 0, max: 100 };
export const MARKUP_STEP = 0.5;

export interface ClientTotals {
  contingency: number;
  /** The midpoint plus the contingency. */
  cost: number;
  markupAmount: number;
  clientTotal: number;
  /** The markup amount as a fraction of the client total. */
  marginRate: number;
}

export interface ClientSchedule {
  lines: { number: number; title: string; description: string; amount: number }[];
  contingency: number;
  clientTotal: number;
}

export function snapMarkup(markupPct: number): number {
  return Math.round(markupPct / MARKUP_STEP) * MARKUP_STEP;
}

export function calculateClientTotals(
  snapshot: Pick<EstimateSnapshot, 'mid' | 'contingencyPct'>,
  markupPct: number,
): ClientTotals {
  const contingency = calculateContingency(snapshot);
  const cost = calculateBudget(snapshot);
  const markupAmount = calculatePercentage(cost, markupPct);
  const clientTotal = cost + markupAmount;
  return { contingency, cost, markupAmount, clientTotal, marginRate: markupAmount / clientTotal };
}

/** The schedule with the markup spread across its lines and the contingency. */
export function buildClientSchedule(project: Project): ClientSchedule {
  const items = buildProjectSchedule(project);
  const { contingency, clientTotal } = calculateClientTotals(project.snapshot, project.markupPct);
  const amounts = allocateByWeights(clientTotal, [...items.map((item) => item.total), contingency]);
  return {
    lines: items.map(({ number, title, description }, index) => ({
      number,
      title,
      description,
      amount: amounts[index]!,
    })),
    contingency: amounts[items.length]!,
    clientTotal,
  };
}
