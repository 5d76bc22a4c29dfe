export const shell = {
  tabs: { index: 'Home', settings: 'Settings' },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved estimates are safe. Try again, or close Quoin and reopen it.',
    action: 'Try again',
  },
  loadFailure: {
    title: 'Your estimates did not open',
    message: 'Quoin could not read this phone’s storage. Nothing has been changed or removed.',
    action: 'Try again',
  },
  notFound: {
    title: 'Nothing here',
    message: 'The link may be wrong, or the estimate may have been deleted.',
    action: 'Go to Home',
  },
} as const;

export const home = {
  title: 'Your estimates',
  newEstimate: 'New estimate',
  planLabel: 'Your plan: {{tier}}',
  activeProject: 'Active project',
  empty: {
    title: 'No estimates yet',
    message: 'Answer five quick questions and get a planning range in your own currency.',
    assurance: 'No account. Works offline. Stays on this phone.',
  },
  search: 'Search estimates',
  noMatches: {
    title: 'No matches',
    message: 'Try a name, a client, an address or a kind of work.',
  },
  sort: 'Sort estimates',
  sortOrders: {
    updated: 'Recently changed',
    created: 'Newest first',
    name: 'Name, A to Z',
    midpoint: 'Highest midpoint, by currency',
  },
  actionsFor: 'Actions for {{name}}',
  rename: 'Rename',
  renameTitle: 'Rename estimate',
  duplicate: 'Duplicate',
  duplicateTitle: 'Duplicate estimate',
  duplicateDetail: 'The same inputs, without the client or quotes',
  copySuffix: '(copy)',
  deletion: {
    title: 'Delete this estimate?',
    message: '“{{name}}” will be removed for good.',
    quotes_one: 'Its quote will be deleted too.',
    quotes_other: 'Its {{count}} quotes will be deleted too.',
    keepsPass: 'You keep your pass and can use it on another project.',
    confirm: 'Delete estimate',
  },
  unreadable: {
    corrupt_one: 'One saved item could not be read. It has been left as it is.',
    corrupt_other: '{{count}} saved items could not be read. They have been left as they are.',
    newerFormat_one: 'One item was saved by a newer version of Quoin. Update the app to open it.',
    newerFormat_other:
      '{{count}} items were saved by a newer version of Quoin. Update the app to open them.',
  },
  unsavedPlan:
    'Your plan could not be saved for use offline. Check that your phone has free space.',
} as const;
