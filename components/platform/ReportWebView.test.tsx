import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { ReportWebView } from './ReportWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

async function renderWebViewProps() {
  await render(<ReportWebView html="<p>Kitchen</p>" accessibilityLabel="Report" />);
  return (WebView as unknown as jest.Mock).mock.lastCall[0];
}

test('shows the HTML with scripts and data detectors off', async () => {
  expect(await renderWebViewProps()).toMatchObject({
    source: { html: '<p>Kitchen</p>' },
    javaScriptEnabled: false,
    dataDetectorTypes: ['none'],
  });
});

test('allows the initial load', async () => {
  const { onShouldStartLoadWithRequest } = await renderWebViewProps();

  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
});

test.each(['https://example.com/', 'tel:0123'])('blocks navigation to %s', async (url) => {
  const { onShouldStartLoadWithRequest } = await renderWebViewProps();

  expect(onShouldStartLoadWithRequest({ url })).toBe(false);
});
