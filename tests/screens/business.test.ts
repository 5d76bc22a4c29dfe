import { screen } from '@testing-library/react-native';

import { MAX_LOGO_BYTES } from '@/domain/logo';
import { buildEntitlement, buildProfile, LOGO_BASE64 } from '@/tests/support/builders';
import { PICKED_IMAGE } from '@/tests/support/fakeServices';
import { renderApp, restartApp } from '@/tests/support/renderApp';
import { getButton, getField } from '@/tests/support/screenQueries';
import { pressButton, pressControl, typeText } from '@/tests/support/userActions';

const SAVED_LOGO_BASE64 = 'iVBORw0KGgoAAAAA';

function renderBusiness() {
  return renderApp({
    profile: buildProfile({ logoFileName: 'saved.png' }),
    logos: { 'saved.png': SAVED_LOGO_BASE64 },
    entitlement: buildEntitlement('trade'),
    url: '/business',
  });
}

function getShownLogo(): string {
  const { uri } = screen.getByRole('img', { name: 'Your logo' }).props.source;
  return uri.replace('data:image/png;base64,', '');
}

describe('business details', () => {
  it('keeps the details after a restart', async () => {
    const { services } = await renderBusiness();

    await typeText('Business name', 'Example Roofing');
    await typeText('Default markup', '12.3');
    await pressButton('Save');
    await restartApp(services, { url: '/business' });

    expect(getField('Business name')).toHaveDisplayValue('Example Roofing');
    expect(getField('Default markup')).toHaveDisplayValue('12.5');
  });

  it('rejects a name of 81 characters', async () => {
    const app = await renderBusiness();

    await typeText('Business name', 'x'.repeat(81));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 80 characters or fewer. This has 81.');
    expect(app.getPathname()).toBe('/business');
  });

  it('asks before it discards a change', async () => {
    const app = await renderBusiness();
    await typeText('Phone', '020 7946 0001');

    await pressButton('Back');
    expect(app.getPathname()).toBe('/business');

    await pressButton('Discard');
    expect(app.getPathname()).toBe('/');
  });
});

describe('logo', () => {
  it('stores the whole picture with its longest side at 512 px', async () => {
    const { imageLibrary } = (await renderBusiness()).services;

    await pressButton('Change logo');
    await pressButton('Use this logo');

    expect(imageLibrary.renderPng).toHaveBeenCalledWith(
      PICKED_IMAGE.uri,
      { originX: 0, originY: 0, width: 1500, height: 300 },
      { width: 512, height: 102 },
    );
    expect(getShownLogo()).toBe(LOGO_BASE64);
  });

  it('crops to the chosen shape', async () => {
    const { imageLibrary } = (await renderBusiness()).services;

    await pressButton('Change logo');
    await pressControl('radio', 'Square');
    await pressButton('Use this logo');

    expect(imageLibrary.renderPng).toHaveBeenCalledWith(
      PICKED_IMAGE.uri,
      { originX: 600, originY: 0, width: 300, height: 300 },
      { width: 512, height: 512 },
    );
  });

  it('refuses a picture over 5 MB and keeps the saved logo', async () => {
    const { imageLibrary } = (await renderBusiness()).services;
    const image = { ...PICKED_IMAGE, byteCount: MAX_LOGO_BYTES + 1 };
    imageLibrary.pickImage.mockResolvedValueOnce({ status: 'picked', image });

    await pressButton('Change logo');

    expect(screen.getByText(/^That picture is over 5 MB/)).toBeOnTheScreen();
    expect(getShownLogo()).toBe(SAVED_LOGO_BASE64);
  });

  it('refuses a picture that cannot be picked and keeps the saved logo', async () => {
    const { imageLibrary } = (await renderBusiness()).services;
    imageLibrary.pickImage.mockRejectedValueOnce(new Error('Simulated decode failure'));

    await pressButton('Change logo');

    expect(screen.getByText(/^That picture could not be read/)).toBeOnTheScreen();
    expect(getShownLogo()).toBe(SAVED_LOGO_BASE64);
  });

  it('refuses a picture that cannot be resized and keeps the saved logo', async () => {
    const { imageLibrary } = (await renderBusiness()).services;
    imageLibrary.renderPng.mockRejectedValueOnce(new Error('Simulated decode failure'));

    await pressButton('Change logo');
    await pressButton('Use this logo');

    expect(screen.getByText(/^That picture could not be read/)).toBeOnTheScreen();
    expect(getShownLogo()).toBe(SAVED_LOGO_BASE64);
  });

  it('explains a denied permission and links to the settings', async () => {
    const { imageLibrary } = (await renderBusiness()).services;
    imageLibrary.pickImage.mockResolvedValueOnce({ status: 'permissionDenied' });

    await pressButton('Change logo');
    await pressButton('Open settings');

    expect(screen.getByText(/^Quoin needs access to your photos/)).toBeOnTheScreen();
    expect(imageLibrary.openPermissionSettings).toHaveBeenCalledTimes(1);
  });

  it('removes the logo and its file after a confirmation', async () => {
    const { logoFiles } = (await renderBusiness()).services;

    await pressButton('Remove');
    await pressButton('Remove logo');

    expect(getButton('Choose logo')).toBeOnTheScreen();
    expect(logoFiles.files.size).toBe(0);
  });
});
