import type { enGB } from '../en-GB';
import { report } from './report';

type Overrides<Messages> = {
  [Key in keyof Messages]?: Messages[Key] extends string ? string : Overrides<Messages[Key]>;
};

/** Only the messages that read differently; the rest fall back to British English. */
export const enUS: Overrides<typeof enGB> = {
  report,
  categories: {
    extension: 'Addition',
    newBuild: 'New home',
    loftConversion: 'Attic conversion',
    decorating: 'Painting',
  },
  costComponents: { labour: 'Labor', prelims: 'Overhead' },
  wizard: {
    area: {
      options: {
        rural: 'A small community or the countryside, where day rates tend to be lower.',
        city: 'A large metro area, where labor and access cost more.',
      },
    },
    size: { units: { m2: 'Square meters' } },
    measure: { unitNames: { metres: 'meters' } },
    finish: {
      options: {
        basic: 'Budget lines and simple details, installed properly.',
        premium: 'Higher-grade materials and finer details. Fully custom work can cost more.',
      },
    },
  },
  schedule: {
    columns: { labour: 'Labor', prelims: 'Overhead' },
    note: 'Overhead is the cost of running the job, such as setup, scaffolding and waste. The split between items is indicative.',
  },
  markup: {
    note: 'The guide figures are consumer prices, so they already hold a typical contractor’s profit. Your markup goes on top of them.',
  },
  features: {
    report: {
      benefit: 'Share your plan as a PDF, with a request for quotes to hand to contractors.',
    },
    schedule: {
      title: 'Schedule of work',
      benefit: 'See where the money goes, line by line, in a numbered schedule of work.',
    },
  },
  upgrade: {
    pass: {
      benefits: [
        'Numbered schedule of work',
        'Labor, materials and contingency',
        'Full material guide and PDFs',
        'One active project, two saved',
      ],
    },
  },
  reportPreview: {
    siteAddress: 'Job site address',
    descriptions: { quoteRequest: 'The same list for each contractor to price, with no figures.' },
  },
};
