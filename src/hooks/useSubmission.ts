import {useFocusEffect} from '@react-navigation/native';
import {useAtomValue, useSetAtom, useStore} from 'jotai';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  enqueueAtom,
  outboxAtom,
  refusedItemsAtom,
  removeItemAtom,
} from '@/api/outbox/outboxAtoms';
import type {Submission} from '@/api/outbox/outboxItem';
import {signedInUserIdAtom} from '@/atoms/account';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export interface SubmissionState {
  /** A refused submission returns to `EDITING`, with `error` set. */
  status: 'EDITING' | 'QUEUED' | 'SENT';
  error: string | null;
  /** Queues the submission, after a detour through sign-in if it needs one. */
  submit(submission: Submission): void;
}

export function useSubmission(): SubmissionState {
  const {t} = useTranslation('reports');
  const navigation = useAppNavigation();
  const store = useStore();
  const enqueue = useSetAtom(enqueueAtom);
  const [itemId, setItemId] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const submissionAwaitingSignIn = useRef<Submission | null>(null);
  // Updated at once, so that a double tap cannot queue the form twice.
  const latestItemId = useRef<string | null>(null);

  const submit = useCallback(
    (submission: Submission) => {
      const refusedItem = store
        .get(refusedItemsAtom)
        .find(item => item.id === latestItemId.current);
      if (latestItemId.current !== null && refusedItem === undefined) {
        return;
      }
      try {
        latestItemId.current = enqueue(submission);
      } catch {
        setHasSaveFailed(true);
        return;
      }
      setHasSaveFailed(false);
      setItemId(latestItemId.current);
      if (refusedItem !== undefined) {
        store.set(removeItemAtom, refusedItem.id);
      }
      if (latestItemId.current === null) {
        submissionAwaitingSignIn.current = submission;
        navigation.navigate('SignIn');
      }
    },
    [enqueue, navigation, store],
  );

  useFocusEffect(
    useCallback(() => {
      const submission = submissionAwaitingSignIn.current;
      submissionAwaitingSignIn.current = null;
      if (submission !== null && store.get(signedInUserIdAtom) !== null) {
        submit(submission);
      }
    }, [store, submit]),
  );

  const isQueued = useAtomValue(outboxAtom).some(item => item.id === itemId);
  const refusal = useAtomValue(refusedItemsAtom).find(
    item => item.id === itemId,
  );

  const refusalText = refusal
    ? t('refusalReason', {message: refusal.message})
    : null;

  if (itemId === null || refusal !== undefined) {
    return {
      status: 'EDITING',
      error: hasSaveFailed ? t('saveFailed') : refusalText,
      submit,
    };
  }
  return {status: isQueued ? 'QUEUED' : 'SENT', error: null, submit};
}
