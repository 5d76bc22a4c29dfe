import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import type { PitchUnit } from '@/domain/measurement';
import { parseTypedNumber } from '@/domain/parseDecimal';
import { isSupportedCountry } from '@/domain/referenceData';
import { measureRooms, type RoomText } from '@/domain/rooms';
import { convertSize, getMarketUnit, SIZE_DECIMALS } from '@/domain/size';
import type { AreaType, Category, Finish, Project, SizeUnit } from '@/domain/types';
import type { Formatters } from '@/i18n/formatters';
import type { DeviceLocale } from '@/services/types';

/** The wizard's values as entered, valid or not. */
export interface Draft {
  countryCode: string | null;
  areaType: AreaType;
  category: Category | null;
  sizeText: string;
  unit: SizeUnit;
  finish: Finish;
  /** `null` until edited, while the category's label stands in as the name. */
  name: string | null;
  rooms: RoomText[];
  pitchText: string;
  pitchUnit: PitchUnit;
}

interface DraftOptions {
  /** The project being edited. */
  project: Project | undefined;
  locale: DeviceLocale;
  formatFieldValue: Formatters['formatFieldValue'];
}

export function createBlankRoom(): RoomText {
  return { id: randomUUID(), length: { major: '', inches: '' }, width: { major: '', inches: '' } };
}

function getPitchUnit(countryCode: string | null): PitchUnit {
  return countryCode === 'US' || countryCode === 'CA' ? 'risePer12' : 'degrees';
}

function createInitialDraft({ project, locale, formatFieldValue }: DraftOptions): Draft {
  const { regionCode } = locale;
  const deviceCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : null;
  const countryCode = project?.countryCode ?? deviceCountry;
  const unit = project?.unit ?? (countryCode ? getMarketUnit(countryCode) : 'm2');
  return {
    countryCode,
    areaType: project?.areaType ?? 'town',
    category: project?.category ?? null,
    sizeText: project ? formatFieldValue(project.size) : '',
    unit,
    finish: project?.finish ?? 'standard',
    name: project?.name ?? null,
    rooms: [createBlankRoom()],
    pitchText: '',
    pitchUnit: getPitchUnit(countryCode),
  };
}

/** Lives as long as the wizard, so each step keeps its values when the user goes back. */
export function createDraftStore(options: DraftOptions) {
  const { locale, formatFieldValue } = options;
  const store = createStore<Draft>(() => createInitialDraft(options));

  /** What was entered in the other unit, and the text that its size was converted to. */
  let otherUnitInput: { sizeText: string; convertedText: string; rooms: RoomText[] } | undefined;

  /** Text that the size field would refuse stays as typed, so converting cannot make it valid. */
  function convertSizeText({ sizeText, unit }: Draft, nextUnit: SizeUnit): string {
    const typed = parseTypedNumber(sizeText, locale.decimalSeparator);
    if (!typed || typed.decimalCount > SIZE_DECIMALS) return sizeText;
    return formatFieldValue(convertSize(typed.value, unit, nextUnit));
  }

  /** Converts the size. Switching back restores the rooms, and the exact size unless it was edited. */
  function setUnit(unit: SizeUnit): void {
    const draft = store.getState();
    if (unit === draft.unit) return;
    const sizeText =
      otherUnitInput?.convertedText === draft.sizeText
        ? otherUnitInput.sizeText
        : convertSizeText(draft, unit);
    store.setState({ unit, sizeText, rooms: otherUnitInput?.rooms ?? [createBlankRoom()] });
    otherUnitInput = { sizeText: draft.sizeText, convertedText: sizeText, rooms: draft.rooms };
  }

  function setCountry(countryCode: string): void {
    const previousCountry = store.getState().countryCode;
    const unit = getMarketUnit(countryCode);
    // Between two metric markets, a size that the user chose to type in ft² stays in ft².
    if (!previousCountry || getMarketUnit(previousCountry) !== unit) setUnit(unit);
    store.setState({ countryCode });
    if (store.getState().pitchText === '') store.setState({ pitchUnit: getPitchUnit(countryCode) });
  }

  function getMeasuredArea({ rooms, category, pitchText, pitchUnit }: Draft): number | null {
    const pitch = category === 'roofing' ? { text: pitchText, unit: pitchUnit } : null;
    return measureRooms(rooms, pitch, locale.decimalSeparator);
  }

  /** Once the measurements are complete, their area becomes the size. */
  function setMeasurements(changes: Partial<Pick<Draft, 'rooms' | 'pitchText' | 'pitchUnit'>>) {
    const previousArea = getMeasuredArea(store.getState());
    const area = getMeasuredArea({ ...store.getState(), ...changes });
    store.setState(changes);
    if (area !== null) {
      store.setState({ sizeText: formatFieldValue(area) });
    } else if (
      previousArea !== null &&
      store.getState().sizeText === formatFieldValue(previousArea)
    ) {
      // A total that leaves out an unfinished room must not be saved as the size.
      store.setState({ sizeText: '' });
    }
  }

  function hasChanges(draft: Draft): boolean {
    return JSON.stringify(draft) !== JSON.stringify(store.getInitialState());
  }

  return { ...store, setUnit, setCountry, setMeasurements, getMeasuredArea, hasChanges };
}

export type DraftStore = ReturnType<typeof createDraftStore>;
