import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, DeviceEventEmitter } from 'react-native';

import { getField, type TextMatch } from './screenQueries';

/** Runs the timers that fall due, and the promises that they start. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: 'button' | 'checkbox' | 'radio' | 'tab', name: TextMatch) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: TextMatch) {
  return pressControl('button', name);
}

export function typeText(label: TextMatch, text: string) {
  return fireEvent.changeText(getField(label), text);
}

export function choosePickerValue(label: string, value: string) {
  return fireEvent(getField(label), 'valueChange', value);
}

/** Follows a deep link while the app is running. */
export function openLink(url: string) {
  return act(() => router.navigate(url));
}

/** It has an effect on the Android preset only. */
export async function pressHardwareBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Moves the clock without running timers, as a suspended app experiences it. */
export async function returnFromBackground(elapsedMs: number) {
  jest.setSystemTime(Date.now() + elapsedMs);
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([event], index) => event === 'change' && !results[index].value.remove.mock.lastCall)
    .map(([, listener]) => listener);
  await act(() => listeners.forEach((listener) => listener('active')));
  await advanceTime(0);
}

/** The empty Home has this button twice: in its call to action and in the tab bar. */
export async function pressNewEstimate() {
  await fireEvent.press(screen.getAllByRole('button', { name: 'New estimate' })[0]);
}

export async function chooseCountry(name: string) {
  await typeText('Search countries', name);
  await pressControl('radio', new RegExp(`^${name},`));
}

export async function pressContinue(stepCount = 1) {
  for (let index = 0; index < stepCount; index += 1) await pressButton('Continue');
}

interface WizardAnswers {
  /** Defaults to the device region. */
  country?: string;
  category?: string;
  size?: string;
}

/** Starts on Home. */
export async function goToSizeStep({ country, category = 'Kitchen' }: WizardAnswers = {}) {
  await pressNewEstimate();
  if (country) await chooseCountry(country);
  await pressContinue(2);
  await pressControl('radio', category);
  await pressContinue();
}

export async function goToFinishStep(answers: WizardAnswers = {}) {
  await goToSizeStep(answers);
  await typeText(/^Size in/, answers.size ?? '15');
  await pressContinue();
}

export async function createEstimate(answers?: WizardAnswers) {
  await goToFinishStep(answers);
  await pressButton('Save estimate');
}

/** Opens the quote sheet and fills its two required fields. */
export async function enterQuote(contractor: string, amount: string) {
  await pressButton('Add quote');
  await typeText('Contractor', contractor);
  await typeText('Amount', amount);
}
