export const report = {
  languageTag: 'en-US',
  details: { site: 'Job site' },
  schedule: { title: 'Schedule of work' },
  advice: {
    sameSchedule:
      'Give each contractor the same schedule, so that you can compare them line by line.',
  },
  quotes: { needsReview: 'Its items were checked for another kind of project and need review.' },
  quoteRequest: {
    formTitle: 'To be completed by the contractor',
    builderName: 'Contractor’s name',
  },
} as const;
