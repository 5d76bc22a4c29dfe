import { screen } from '@testing-library/react-native';

export type TextMatch = string | RegExp;

export function getButton(name: TextMatch) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: TextMatch) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: TextMatch) {
  return screen.getByRole('heading', { name });
}

export function getField(label: TextMatch) {
  return screen.getByLabelText(label);
}

export function queryHeading(name: TextMatch) {
  return screen.queryByRole('heading', { name });
}

/** The element that a screen reader reads together with `text`, such as a label and its figure. */
export function getGroup(text: TextMatch) {
  let element = screen.getByText(text).parent;
  while (element && !element.props.accessible) element = element.parent;
  if (!element) throw new Error(`Text "${text}" has no accessible ancestor`);
  return element;
}

/** The text of each element that matches `pattern`, in reading order. */
export function listTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map((element) => element.children.join(''));
}

export function getReportHtml(): string {
  return screen.getByLabelText('Report preview').props.source.html;
}
