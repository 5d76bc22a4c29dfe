export const articles = {
  sources: {
    title: 'Data sources and credits',
    sections: [
      {
        heading: 'UK baseline',
        body: 'Rates per square metre are derived from price guides published between 2023 and 2026, including Checkatrade, Homebuilding & Renovating, the HomeOwners Alliance and BCIS. Several were read second-hand. The loft, roofing and decorating rates are set above the middle of that evidence.',
      },
      {
        heading: 'Purchasing power',
        body: 'Derived from the World Bank’s World Development Indicators (CC BY 4.0). These figures cover a whole economy, not building work. The World Bank does not endorse Quoin.',
      },
      {
        heading: 'Exchange rates',
        body: 'Where there is no purchasing-power figure, Quoin uses HM Revenue & Customs’ rates for January 2027. Contains public sector information under the Open Government Licence v3.0.',
      },
      {
        heading: 'Local prices',
        body: 'Medians of published price guides in 12 countries. Each range rests on two to four sources, most of which do not say whether tax is included.',
      },
      {
        heading: 'Model-estimated figures',
        body: 'The labour, material and preliminaries shares, the split between schedule items, most typical sizes and the material guide were estimated by an AI model, guided by published figures where there were any. No surveyor has checked them.',
      },
      {
        heading: 'Names, type and icons',
        body: 'Country and currency details are from Unicode CLDR (Unicode License). The typeface is Inter (SIL Open Font License) and the icons are Ionicons (MIT License).',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Nothing is collected',
        body: 'Quoin has no account, no server, no analytics and no advertising.',
      },
      {
        heading: 'Your data stays on this phone',
        body: 'Estimates, quotes, business details and your logo leave it only when you share a PDF or export a backup. Deleting the app deletes them, so export a backup first.',
      },
      {
        heading: 'Your phone’s own backup',
        body: 'Estimates and quotes are left out of it. On an iPhone or iPad, your logo can be included.',
      },
      {
        heading: 'Photos',
        body: 'Quoin reads only the picture that you choose as your logo.',
      },
      {
        heading: 'Purchases',
        body: 'The App Store or Google Play takes the payment. Quoin asks the store which products you own, and never sees your payment details.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'A guide, not a quote',
        body: 'Quoin gives indicative figures for early planning. They are not a quotation, a valuation or professional advice, and real prices can fall well outside the range. Get at least three detailed written quotes before you commit.',
      },
      {
        heading: 'Project pass',
        body: 'One payment with no recurring charge. It unlocks one project at a time, and you can move it between projects.',
      },
      {
        heading: 'Trade',
        body: 'A monthly subscription, charged to your store account. It renews unless you cancel at least 24 hours before the period ends, which you can do in the store’s subscription settings. If it ends, everything you saved stays readable.',
      },
      {
        heading: 'Using a purchase offline',
        body: 'Quoin needs to reach the store once every seven days to confirm a purchase.',
      },
      {
        heading: 'Your reports',
        body: 'You are responsible for the prices and terms in the reports that you send.',
      },
      {
        heading: 'Licence and refunds',
        body: 'The standard licence and the refund policy of the store that you got Quoin from apply. Your statutory rights are not affected.',
      },
    ],
  },
} as const;
