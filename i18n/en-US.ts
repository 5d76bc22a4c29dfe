import type { enGB } from './en-GB';

type Overrides<Messages> = {
  [Key in keyof Messages]?: Messages[Key] extends string ? string : Overrides<Messages[Key]>;
};

/** Only the messages that read differently; the rest fall back to British English. */
export const enUS: Overrides<typeof enGB> = {
  categories: {
    extension: 'Addition',
    newBuild: 'New home',
    loftConversion: 'Attic conversion',
    decorating: 'Painting',
  },
  costComponents: { labour: 'Labor', prelims: 'General conditions' },
};
