import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionError } from '@/stores/actionError';

import { showToast } from './toast';

/** Shows a refusal's reason, or for any other failure `failureMessage` with a retry. */
export function useFailureToast(failureMessage?: string) {
  const { t } = useTranslation();
  const dismissRetryRef = useRef<() => void>(undefined);

  // A retry that outlived its screen or a later attempt would save outdated values.
  useEffect(() => () => dismissRetryRef.current?.(), []);

  function showFailure(error: unknown, retry: () => void) {
    if (error instanceof ActionError) {
      showToast(t(`actionErrors.${error.code}`), { isError: true });
      return;
    }
    dismissRetryRef.current = showToast(failureMessage ?? t('actionErrors.writeFailed'), {
      isError: true,
      action: { label: t('actions.retry'), onPress: retry },
    });
  }

  return { showFailure, dismissFailure: () => dismissRetryRef.current?.() };
}

/** Runs one asynchronous task at a time, so a double tap acts once, and reports its failure. */
export function useAction(failureMessage?: string) {
  const { showFailure, dismissFailure } = useFailureToast(failureMessage);
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);

  function runAction(task: () => Promise<unknown>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    dismissFailure();
    void task()
      .catch((error: unknown) => showFailure(error, () => runAction(task)))
      .finally(() => {
        isRunningRef.current = false;
        setIsBusy(false);
      });
  }

  return { runAction, isBusy };
}

/** Like `useAction` for a form: a retry submits what the form holds then, not what it held. */
export function useSubmitAction(submitForm: () => Promise<unknown>, failureMessage?: string) {
  const { runAction, isBusy } = useAction(failureMessage);
  const submitFormRef = useRef(submitForm);
  useLayoutEffect(() => {
    submitFormRef.current = submitForm;
  });
  return { submit: () => runAction(() => submitFormRef.current()), isBusy };
}
