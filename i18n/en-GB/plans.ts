export const features = {
  schedule: {
    title: 'Schedule of works',
    tile: 'Schedule',
    benefit: 'See where the money goes, line by line, in a numbered schedule of works.',
  },
  contingency: {
    title: 'Contingency',
    tile: 'Contingency',
    benefit: 'See how much to keep in reserve for surprises, and why.',
  },
  materials: {
    title: 'Material guide',
    tile: 'Materials',
    benefit: 'See every main material, with quantities and unit costs for your size.',
  },
  report: {
    title: 'PDF preview',
    tile: 'PDF report',
    benefit: 'Share your plan as a PDF, with a request for quotes to hand to builders.',
  },
  markup: {
    title: 'Markup and client totals',
    tile: 'Markup',
    benefit: 'Add your markup and see the client total and your margin.',
  },
  quotes: {
    title: 'Compare quotes',
    tile: 'Quotes',
    benefit: 'Put written quotes side by side and see which is cheapest, like for like.',
  },
  business: {
    title: 'Business settings',
    benefit: 'Put your name, logo and terms on the reports you send to clients.',
  },
} as const;

export const access = {
  lockedTitles: { details: 'Included with the pass and Trade', tradeTools: 'Included with Trade' },
  seePlans: 'See plans',
  confirmPurchase: 'Connect to confirm your purchase',
  passAvailable: 'You own a project pass. It unlocks one project at a time.',
  usePass: 'Use your pass on this project',
  usePassTitle: 'Use your pass here?',
  usePassMessage: '“{{name}}” becomes your active project. You can move the pass at any time.',
  movePassTitle: 'Move your pass?',
  movePassMessage:
    '“{{name}}” becomes your active project, and “{{previousName}}” goes back to the free view. Nothing is deleted, and you can move the pass back.',
  lapsed: {
    title: 'Your Trade subscription has ended',
    message:
      'Everything you saved is still here. Markup, quotes and business details are read-only.',
    action: 'Renew Trade',
  },
  unconfirmed: {
    title: 'Connect to confirm your purchase',
    message: 'Quoin needs to check your plan with the store. Everything you saved is still here.',
    action: 'Confirm now',
  },
} as const;

export const upgrade = {
  titles: {
    details: 'Plan it in full',
    tradeTools: 'Made for the trade',
    projectSlot: 'Room for more estimates',
  },
  generalReason: 'Pay once for your own project, or subscribe if you price jobs every week.',
  renewalReason: 'With Trade active again, you can edit everything that you saved.',
  unconfirmedReason: 'There is no need to buy anything again.',
  tradeActive: 'You have Trade, which includes everything.',
  freeLimit: 'The free plan keeps one estimate. What you have saved stays, whatever you choose.',
  passLimit:
    'Only Trade keeps more than two estimates. What you have saved stays, whatever you choose.',
  pass: {
    name: 'Project pass',
    term: 'Pay once',
    owned: 'You own this',
    benefits: [
      'Numbered schedule of works',
      'Labour, materials and contingency',
      'Full material guide and PDFs',
      'One active project, two saved',
    ],
    exclusion: 'Quote comparison is in Trade only',
    buy: 'Buy',
    buyAt: 'Buy · {{price}}',
  },
  trade: {
    name: 'Trade',
    term: 'Monthly',
    owned: 'Your plan',
    benefits: [
      'All of the pass, on unlimited projects',
      'Markup and client totals',
      'Client PDFs with your logo',
      'Compare written quotes',
    ],
    buy: 'Subscribe',
    buyAt: 'Subscribe · {{price}} a month',
  },
  restore: 'Restore purchases',
  renewal:
    'Trade is charged to your store account and renews every month unless you cancel at least 24 hours before it renews. The pass has no recurring charge.',
  terms: 'Terms',
  privacy: 'Privacy',
  noPrices: 'The store’s prices could not be loaded. Check your connection.',
  success: {
    pass: 'Your project pass is ready.',
    trade: 'Trade is active.',
    restore: 'Your purchases are restored.',
  },
  outcomes: {
    offline: 'Purchases need a connection.',
    refused: 'The store could not complete that.',
    pending: 'Your payment is waiting for approval. Quoin will unlock as soon as it goes through.',
    nothingToRestore: 'This store account has no active Quoin purchases to restore.',
    alreadyOwned: 'You already own this, so you have not been charged again.',
  },
} as const;
