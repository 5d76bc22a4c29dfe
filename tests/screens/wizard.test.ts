import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildEntitlement } from '@/tests/support/builders';
import { US_LOCALE } from '@/tests/support/locales';
import { renderApp } from '@/tests/support/renderApp';
import { getButton, getField, getHeading } from '@/tests/support/screenQueries';
import {
  advanceTime,
  createEstimate,
  goToFinishStep,
  goToSizeStep,
  pressButton,
  pressContinue,
  pressControl,
  typeText,
} from '@/tests/support/userActions';

describe('country step', () => {
  it('preselects the device region', async () => {
    await renderApp({ locale: { regionCode: 'DE' }, url: '/wizard/country' });

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Germany, EUR');
  });

  it('preselects nothing without a device region, and asks for a country', async () => {
    const app = await renderApp({ locale: { regionCode: null }, url: '/wizard/country' });

    await pressContinue();

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.getByRole('alert')).toHaveTextContent('Choose a country to continue.');
    expect(app.getPathname()).toBe('/wizard/country');
  });

  it('finds a country by its local name', async () => {
    await renderApp({ url: '/wizard/country' });

    await typeText('Search countries', 'deutschland');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Germany, EUR');
  });

  it('says when no country matches', async () => {
    await renderApp({ url: '/wizard/country' });

    await typeText('Search countries', 'zzz');

    expect(getHeading('No country found')).toBeOnTheScreen();
  });

  it('is where a deep link to a later step starts', async () => {
    const app = await renderApp({ url: '/wizard/finish' });

    expect(app.getPathname()).toBe('/wizard/country');
  });
});

describe('size step', () => {
  it.each([
    ['0', 'Enter a number from 1 to 2,000.'],
    ['2,001', 'Enter a number from 1 to 2,000.'],
    ['large', 'That is not a number. Use digits, like 12.5.'],
  ])('rejects the size "%s" inline and keeps the text', async (text, message) => {
    const app = await renderApp();

    await goToFinishStep({ size: text });

    expect(app.getPathname()).toBe('/wizard/size');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getField('Size in m²')).toHaveDisplayValue(text);
  });

  it('fills the size from a preset', async () => {
    await renderApp();
    await goToSizeStep({ category: 'Kitchen' });

    await pressControl('radio', /^Medium/);

    expect(getField('Size in m²')).toHaveDisplayValue('13');
  });

  it('adds up measured rooms in feet and inches', async () => {
    await renderApp({ locale: US_LOCALE });
    await goToSizeStep();

    await typeText('Room 1, Length, feet', '12');
    await typeText('Room 1, Length, inches', '6');
    await typeText('Room 1, Width, feet', '14');
    await pressButton('Add another room');
    await typeText('Room 2, Length, feet', '5');
    await typeText('Room 2, Width, feet', '5');

    expect(getField('Size in ft²')).toHaveDisplayValue('200');
  });

  it('works out a roof surface from its footprint and pitch', async () => {
    await renderApp();
    await goToSizeStep({ category: 'Roofing' });

    await typeText('Section 1, Length, metres', '10');
    await typeText('Section 1, Width, metres', '5');
    await typeText('Roof pitch', '60');

    expect(getField('Size in m²')).toHaveDisplayValue('100');
  });

  it('converts a size typed in ft² in a metric market', async () => {
    await renderApp();
    await goToSizeStep();

    await pressControl('radio', 'Square feet');
    await typeText('Size in ft²', '269.1');

    expect(screen.getByText('269.1 ft² is 25 m²')).toBeOnTheScreen();
  });
});

describe('finish step', () => {
  it.each([
    ['blank', '   ', 'Give the project a name.'],
    ['61-character', 'x'.repeat(61), 'Use 60 characters or fewer. This has 61.'],
  ])('rejects a %s name inline and keeps the answers', async (_, name, message) => {
    const app = await renderApp();
    await goToFinishStep({ size: '15' });

    await typeText('Project name', name);
    await pressButton('Save estimate');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getField('Project name').props.value).toBe(name);

    await typeText('Project name', ' New kitchen ');
    await pressButton('Save estimate');
    expect(app.readSavedProjects()).toMatchObject([{ name: 'New kitchen', size: 15 }]);
  });

  it('creates one project for a double tap on Save', async () => {
    const app = await renderApp({ entitlement: buildEntitlement('trade') });
    await goToFinishStep();
    app.services.storage.setDelay('write', 100);

    await pressButton('Save estimate');
    await pressButton('Save estimate');
    await advanceTime(1000);

    expect(app.readSavedProjects()).toHaveLength(1);
  });

  it('reports a failed write and saves on retry', async () => {
    const app = await renderApp();
    await goToFinishStep();
    app.services.storage.setFailure('write', true);

    await pressButton('Save estimate');
    expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();

    app.services.storage.setFailure('write', false);
    await pressButton('Try again');
    expect(app.getPathname()).toBe(`/project/${app.readSavedProjects()[0].id}`);
  });

  it('leaves only Home beneath the new result', async () => {
    const app = await renderApp();
    await createEstimate();

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
    expect(getButton(/^Kitchen,.*£18,750/)).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });
});
