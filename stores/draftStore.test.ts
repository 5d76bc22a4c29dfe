import type { Project } from '@/domain/types';
import { createFormatters } from '@/i18n/formatters';
import type { DeviceLocale } from '@/services/types';
import { buildProject } from '@/tests/support/builders';

import { createBlankRoom, createDraftStore } from './draftStore';

function createStore(localeFields: Partial<DeviceLocale> = {}, project?: Project) {
  const locale = { languageTag: 'en-GB', regionCode: 'GB', decimalSeparator: '.', ...localeFields };
  const { formatFieldValue } = createFormatters(locale);
  return createDraftStore({ project, locale, formatFieldValue });
}

function buildRoom(length: string, width: string) {
  return {
    ...createBlankRoom(),
    length: { major: length, inches: '' },
    width: { major: width, inches: '' },
  };
}

describe('initial draft', () => {
  it.each([
    ['GB', { countryCode: 'GB', unit: 'm2', pitchUnit: 'degrees' }],
    ['US', { countryCode: 'US', unit: 'ft2', pitchUnit: 'risePer12' }],
    ['AQ', { countryCode: null, unit: 'm2' }],
    [null, { countryCode: null, unit: 'm2' }],
  ])('follows the device region %s', (regionCode, expectedFields) => {
    expect(createStore({ regionCode }).getState()).toMatchObject(expectedFields);
  });

  it('holds the values of an edited project, with the decimal separator of the device', () => {
    const fields = {
      countryCode: 'FR',
      areaType: 'city',
      finish: 'basic',
      name: 'Annexe',
    } as const;
    const store = createStore({ decimalSeparator: ',' }, buildProject({ ...fields, size: 12.5 }));

    expect(store.getState()).toMatchObject({ ...fields, category: 'extension', sizeText: '12,5' });
  });
});

describe('setCountry', () => {
  it.each([
    ['25', '269.1'],
    ['2000', '21527.8'],
    ['large', 'large'],
    ['', ''],
  ])('converts the size "%s" in m² to "%s" in ft²', (sizeText, expectedText) => {
    const store = createStore();
    store.setState({ sizeText });

    store.setCountry('US');

    expect(store.getState()).toMatchObject({ unit: 'ft2', sizeText: expectedText });
  });

  it('keeps a size typed in ft² between two metric markets', () => {
    const store = createStore();
    store.setUnit('ft2');
    store.setState({ sizeText: '300' });

    store.setCountry('IN');

    expect(store.getState()).toMatchObject({ unit: 'ft2', sizeText: '300' });
  });
});

describe('setUnit', () => {
  it('clears the rooms that were measured in the other unit', () => {
    const store = createStore();
    store.setMeasurements({ rooms: [buildRoom('5', '5')] });

    store.setUnit('ft2');

    expect(store.getMeasuredArea(store.getState())).toBeNull();
    expect(store.getState().sizeText).toBe('269.1');
  });
});

describe('setMeasurements', () => {
  it('sets the size to the measured area', () => {
    const store = createStore();

    store.setMeasurements({ rooms: [buildRoom('4', '3')] });

    expect(store.getState().sizeText).toBe('12');
  });

  it('clears a measured size while another room is incomplete', () => {
    const store = createStore();
    store.setMeasurements({ rooms: [buildRoom('4', '3')] });

    store.setMeasurements({ rooms: [buildRoom('4', '3'), buildRoom('2', '')] });

    expect(store.getState().sizeText).toBe('');
  });

  it('keeps a typed size while a room is incomplete', () => {
    const store = createStore();
    store.setState({ sizeText: '20' });

    store.setMeasurements({ rooms: [buildRoom('4', '')] });

    expect(store.getState().sizeText).toBe('20');
  });

  it('sets no size for a roof without a pitch', () => {
    const store = createStore();
    store.setState({ category: 'roofing' });

    store.setMeasurements({ rooms: [buildRoom('10', '5')] });

    expect(store.getState().sizeText).toBe('');
  });
});

describe('hasChanges', () => {
  it('is true only while a value differs from the initial draft', () => {
    const store = createStore();

    store.setCountry('FR');
    expect(store.hasChanges(store.getState())).toBe(true);

    store.setCountry('GB');
    expect(store.hasChanges(store.getState())).toBe(false);
  });
});

describe('switching the unit', () => {
  it('does not make a size with too many decimals valid', () => {
    const store = createStore();
    store.setState({ sizeText: '1.500' });
    store.setUnit('ft2');
    expect(store.getState().sizeText).toBe('1.500');
  });

  it('restores the exact size on switching back', () => {
    const store = createStore({ regionCode: 'US' });
    store.setState({ sizeText: '2000' });
    store.setCountry('GB');
    store.setCountry('US');
    expect(store.getState().sizeText).toBe('2000');
  });

  it('restores the rooms on switching back', () => {
    const store = createStore();
    const rooms = [buildRoom('5', '4')];
    store.setMeasurements({ rooms });
    store.setUnit('ft2');
    store.setUnit('m2');
    expect(store.getState().rooms).toEqual(rooms);
  });
});
