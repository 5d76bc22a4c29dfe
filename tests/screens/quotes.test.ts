/** @jest-environment ./tests/environments/timeZoneEnvironment.js */
import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Platform } from 'react-native';

import { buildProjectSchedule } from '@/domain/schedule';
import type { Project } from '@/domain/types';
import { getPresentedPicker } from '@/tests/doubles/dateTimePicker';
import { buildEntitlement, buildProject, buildQuote } from '@/tests/support/builders';
import type { FakeServicesOptions } from '@/tests/support/fakeServices';
import { INDONESIAN_LOCALE } from '@/tests/support/locales';
import { renderApp } from '@/tests/support/renderApp';
import { getField, getGroup, getHeading, listTexts } from '@/tests/support/screenQueries';
import { enterQuote, pressButton, pressControl, typeText } from '@/tests/support/userActions';

/** By default the midpoint is £71,250. */
function renderQuotes(fields: Partial<Project> = {}, options: FakeServicesOptions = {}) {
  return renderApp({
    projects: [buildProject(fields)],
    entitlement: buildEntitlement('trade'),
    url: '/project/project-1/quotes',
    ...options,
  });
}

/** iOS shows the picker inline; Android opens it from a button. */
async function openDatePicker() {
  if (Platform.OS === 'android') await pressButton('Date received');
  return getPresentedPicker();
}

async function pickDate(date: Date) {
  const picker = await openDatePicker();
  await act(() => picker.onValueChange({}, date));
}

describe('editing quotes', () => {
  it('adds a quote that includes every item and is dated today', async () => {
    const app = await renderQuotes();

    await enterQuote('Builder A', '45,000');
    expect(screen.getByText('Read as £45,000')).toBeOnTheScreen();
    await pressButton('Save quote');

    expect(app.readSavedProjects()[0].quotes).toEqual([
      buildQuote({
        id: expect.any(String),
        amount: 45_000,
        receivedOn: dayjs().format('YYYY-MM-DD'),
      }),
    ]);
  });

  it('edits a quote in place', async () => {
    await renderQuotes({ quotes: [buildQuote()] });

    await pressButton(/Builder A/);
    await typeText('Amount', '57000');
    await pressButton('Save quote');

    expect(getGroup('Builder A')).toHaveTextContent(/£57,000.*−£14,250 · −20%/);
  });

  it('deletes a quote after a confirmation', async () => {
    await renderQuotes({ quotes: [buildQuote()] });

    await pressButton(/Builder A/);
    await pressButton('Delete quote');
    await pressButton('Delete');

    expect(getHeading('No quotes yet')).toBeOnTheScreen();
  });

  it('requires a contractor and an amount', async () => {
    await renderQuotes();

    await enterQuote(' ', '');
    await pressButton('Save quote');

    expect(screen.getByText('Enter the contractor’s name or a label.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the quoted amount.')).toBeOnTheScreen();
  });

  it('asks before it closes a sheet with typed text', async () => {
    await renderQuotes();
    await enterQuote('Builder A', '45000');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getField('Amount')).toHaveDisplayValue('45000');
  });
});

describe('quote amounts', () => {
  it('accepts Rp 1.250.000.000 on an Indonesian new build', async () => {
    const app = await renderQuotes(
      { countryCode: 'ID', category: 'newBuild', size: 100 },
      { locale: INDONESIAN_LOCALE },
    );

    await enterQuote('Builder A', 'Rp 1.250.000.000');
    await pressButton('Save quote');

    expect(app.readSavedProjects()[0].quotes).toMatchObject([{ amount: 1_250_000_000 }]);
  });

  it('does not read "52.000" as £52', async () => {
    const app = await renderQuotes();

    await enterQuote('Builder A', '52.000');
    await pressButton('Save quote');

    expect(screen.getByRole('alert')).toHaveTextContent('Too many decimals. Use at most 2.');
    expect(app.readSavedProjects()[0].quotes).toEqual([]);
  });

  it.each([
    ['above the limit of an estimate that has shrunk', { amount: 5e9, currency: 'IDR' }],
    ['with the decimals of its own currency', { amount: 1234.567, currency: 'KWD' }],
  ])('keeps a saved amount valid %s', async (_, fields) => {
    const app = await renderQuotes({ quotes: [buildQuote(fields)] });

    await pressButton(/Builder A/);
    await typeText('Notes', 'Revised');
    await pressButton('Save quote');

    expect(app.readSavedProjects()[0].quotes).toMatchObject([{ ...fields, scopeNotes: 'Revised' }]);
  });
});

describe('comparison', () => {
  it('sorts by amount and drops the hint at three quotes', async () => {
    await renderQuotes({
      quotes: [
        buildQuote({ id: 'a', contractorLabel: 'Builder A', amount: 80_000 }),
        buildQuote({ id: 'b', contractorLabel: 'Builder B', amount: 60_000 }),
        buildQuote({ id: 'c', contractorLabel: 'Builder C', amount: 70_000 }),
      ],
    });

    expect(listTexts(/^Builder .$/)).toEqual(['Builder B', 'Builder C', 'Builder A']);
    expect(screen.queryByText(/three written quotes/)).toBeNull();
  });

  it('says when excluded tax makes the lowest quote the dearer one', async () => {
    await renderQuotes({ quotes: [buildQuote({ amount: 61_000 })] });

    await enterQuote('Builder B', '52000');
    await pressControl('checkbox', 'This amount excludes tax');
    await typeText('Tax rate', '20');
    await pressButton('Save quote');

    expect(
      screen.getByText('Like for like, Builder B comes to £62,400 and Builder A to £61,000.'),
    ).toBeOnTheScreen();
  });

  it('adds the value of an item that a quote leaves out', async () => {
    await renderQuotes();
    const item = buildProjectSchedule(buildProject()).find(({ title }) => title === 'Heating')!;

    await enterQuote('Builder A', '60000');
    await pressControl('checkbox', 'Heating');
    await pressButton('Save quote');

    const expectedAmount = (60_000 + item.total).toLocaleString('en-GB');
    expect(screen.getByText(`About £${expectedAmount} with the missing items`)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Builder A leaves out Heating' })).toBeOnTheScreen();
  });

  it('lists a quote in another currency without comparing it', async () => {
    await renderQuotes({ quotes: [buildQuote({ currency: 'EUR' })] });

    expect(getGroup('Builder A')).toHaveTextContent(/€70,000.*Not compared: in EUR/);
    expect(screen.getByText(/You need 3 more/)).toBeOnTheScreen();
  });

  it('marks a quote for another category until it is reviewed', async () => {
    await renderQuotes({ quotes: [buildQuote({ category: 'kitchen' })] });

    await pressButton(/Included items need review/);
    await pressButton('Save quote');

    expect(getGroup('Builder A')).not.toHaveTextContent(/need review/);
  });
});

describe('date received', () => {
  it('rejects a future date', async () => {
    const app = await renderQuotes();
    await enterQuote('Builder A', '45000');

    await pickDate(dayjs().add(1, 'day').toDate());
    await pressButton('Save quote');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
    expect(app.readSavedProjects()[0].quotes).toEqual([]);
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'does not move when saved three times in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      const app = await renderQuotes({ quotes: [buildQuote({ receivedOn: '2026-03-01' })] });

      for (let index = 0; index < 3; index += 1) {
        await pressButton(/Builder A/);
        await pickDate((await openDatePicker()).value);
        await pressButton('Save quote');
      }

      expect(getGroup('Builder A')).toHaveTextContent(/1 Mar 2026/);
      expect(app.readSavedProjects()[0].quotes).toMatchObject([{ receivedOn: '2026-03-01' }]);
    },
  );
});
