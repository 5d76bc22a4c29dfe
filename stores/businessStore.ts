import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import { snapMarkup } from '@/domain/markup';
import { getNextTimestamp } from '@/domain/project';
import { BusinessProfileSchema } from '@/domain/schemas';
import type { BusinessDetails, BusinessProfile } from '@/domain/types';

import { createRecordRepository, type UnreadableReason } from './recordRepository';
import { assertTradeEditable, type StoreContext } from './storeContext';

const EMPTY_PROFILE: BusinessProfile = {
  name: '',
  phone: '',
  email: '',
  address: '',
  terms: '',
  defaultMarkupPct: 0,
  logoFileName: null,
  updatedAt: null,
};

interface BusinessState {
  profile: BusinessProfile;
  unreadableReasons: UnreadableReason[];
}

export function createBusinessStore(context: StoreContext) {
  const { storage, logoFiles } = context.services;
  const store = createStore<BusinessState>(() => ({
    profile: EMPTY_PROFILE,
    unreadableReasons: [],
  }));
  const repository = createRecordRepository({
    storage,
    name: 'business',
    schema: BusinessProfileSchema,
    getId: () => 'profile',
  });

  function publishProfile(profile: BusinessProfile): void {
    store.setState({ profile, unreadableReasons: repository.getUnreadableReasons() });
  }

  /** Each logo gets a new file, so a failed save leaves the previous logo intact. */
  async function writeLogoFile(base64: string): Promise<string> {
    const fileName = `logo-${randomUUID()}.png`;
    await logoFiles.write(fileName, base64);
    return fileName;
  }

  async function removeUnusedLogo(fileName: string | null): Promise<void> {
    if (fileName === null || fileName === store.getState().profile.logoFileName) return;
    // A file that cannot be removed only takes up space.
    await logoFiles.remove(fileName).catch(() => undefined);
  }

  /** The caller must hold the queue. */
  async function commitProfile(changes: Partial<BusinessProfile>): Promise<void> {
    const previous = store.getState().profile;
    const profile = { ...previous, ...changes };
    try {
      const [savedProfile = profile] = await repository.saveAll([profile]);
      publishProfile(savedProfile);
    } finally {
      await removeUnusedLogo(previous.logoFileName);
      await removeUnusedLogo(profile.logoFileName);
    }
  }

  function updateProfile(getChanges: () => Promise<Partial<BusinessProfile>>) {
    return context.runExclusive(async () => {
      assertTradeEditable(context);
      const updatedAt = getNextTimestamp(store.getState().profile.updatedAt, Date.now());
      await commitProfile({ ...(await getChanges()), updatedAt });
    });
  }

  return {
    ...store,
    commitProfile,
    writeLogoFile,

    async load(keys: readonly string[]) {
      const [profile = EMPTY_PROFILE] = await repository.loadAll(keys);
      publishProfile(profile);
    },

    /** Returns the logo as base64. */
    async readLogo(): Promise<string | null> {
      const { logoFileName } = store.getState().profile;
      return logoFileName === null ? null : logoFiles.read(logoFileName);
    },

    saveDetails: ({ name, phone, email, address, terms, defaultMarkupPct }: BusinessDetails) =>
      updateProfile(async () => ({
        name,
        phone,
        email,
        address,
        terms,
        defaultMarkupPct: snapMarkup(defaultMarkupPct),
      })),
    setLogo: (base64: string) =>
      updateProfile(async () => ({ logoFileName: await writeLogoFile(base64) })),
    removeLogo: () => updateProfile(async () => ({ logoFileName: null })),
  };
}

export type BusinessStore = ReturnType<typeof createBusinessStore>;
