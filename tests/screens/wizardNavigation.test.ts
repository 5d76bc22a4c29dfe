import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildEntitlement, buildProject } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { getField, getHeading, queryHeading } from '@/tests/support/screenQueries';
import {
  chooseCountry,
  choosePickerValue,
  goToFinishStep,
  pressButton,
  pressContinue,
  pressHardwareBack,
  pressNewEstimate,
  typeText,
} from '@/tests/support/userActions';

const DISCARD_TITLE = 'Discard what you entered?';

describe('going back', () => {
  it('keeps the values of every step', async () => {
    const app = await renderApp();
    await goToFinishStep({ country: 'France', category: 'Bathroom', size: '6' });
    await choosePickerValue('Finish', 'premium');
    await typeText('Project name', 'Top bathroom');

    for (let index = 0; index < 4; index += 1) await pressButton('Back');
    await pressContinue(4);
    await pressButton('Save estimate');

    expect(app.readSavedProjects()).toMatchObject([
      { countryCode: 'FR', category: 'bathroom', size: 6, finish: 'premium', name: 'Top bathroom' },
    ]);
  });

  it('leaves an untouched wizard without a question', async () => {
    const app = await renderApp();
    await pressNewEstimate();

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });

  it('keeps the entered values when the discard is declined', async () => {
    await renderApp();
    await pressNewEstimate();
    await chooseCountry('France');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByText('France · prices in EUR')).toBeOnTheScreen();
  });

  it('returns to Home when the discard is confirmed', async () => {
    const app = await renderApp();
    await pressNewEstimate();
    await chooseCountry('France');

    await pressButton('Back');
    expect(getHeading(DISCARD_TITLE)).toBeOnTheScreen();
    await pressButton('Discard');

    expect(app.getPathname()).toBe('/');
  });
});

describe('opening the wizard again', () => {
  it('starts a new estimate blank after an edit', async () => {
    await renderApp({
      projects: [buildProject({ countryCode: 'FR' })],
      entitlement: buildEntitlement('trade'),
      url: '/project/project-1',
    });
    await pressButton('Edit inputs');
    await pressContinue(4);
    await pressButton('Save changes');
    await pressButton('Back');

    await pressNewEstimate();

    expect(getHeading('New estimate')).toBeOnTheScreen();
    expect(screen.getByText('United Kingdom · prices in GBP')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('hardware back', () => {
    it('goes back one step and keeps its value', async () => {
      await renderApp();
      await goToFinishStep({ size: '15' });

      await pressHardwareBack();

      expect(getField('Size in m²')).toHaveDisplayValue('15');
    });

    it('asks before it discards entered values', async () => {
      await renderApp();
      await pressNewEstimate();
      await chooseCountry('France');

      await pressHardwareBack();

      expect(getHeading(DISCARD_TITLE)).toBeOnTheScreen();
    });

    it('asks before it closes a sheet with typed text', async () => {
      await renderApp({ projects: [buildProject()] });
      await pressButton(/^Actions for/);
      await pressButton('Rename');
      await typeText('Project name', 'Garden room');

      await pressHardwareBack();
      expect(getHeading(DISCARD_TITLE)).toBeOnTheScreen();

      await pressHardwareBack();
      expect(getField('Project name')).toHaveDisplayValue('Garden room');
    });

    it('closes an open sheet before it leaves the screen', async () => {
      const app = await renderApp({ projects: [buildProject()], url: '/project/project-1' });
      await pressButton('Change rate');

      await pressHardwareBack();
      expect(queryHeading('Price basis')).toBeNull();
      expect(app.getPathname()).toBe('/project/project-1');

      await pressHardwareBack();
      expect(app.getPathname()).toBe('/');
    });
  });
}
