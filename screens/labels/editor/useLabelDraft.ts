import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { toShanghaiDate } from '../../../domain/dates';
import { createDraft, type LabelDraft } from '../../../domain/labels/draft';
import {
  LABEL_FIELD_NAMES,
  type LabelFields,
} from '../../../domain/labels/fields';
import { useUserId } from '../../../hooks/useUserId';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { draftSaved, selectLabelDraft } from '../../../store/labels';
import { saveSlice } from '../../../store/storageStatus';

const AUTOSAVE_DELAY_MS = 500;

export type UpdateDraft = (update: (draft: LabelDraft) => LabelDraft) => void;

interface LabelDraftState {
  draft: LabelDraft;
  updateDraft: UpdateDraft;
  form: UseFormReturn<LabelFields>;
}

/** Saves `draft` after a change, and at once when the screen or the app is left. */
function useAutosave(draft: LabelDraft): void {
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const [initialDraft] = useState(draft);
  const saveDraft = useDebouncedCallback((changedDraft: LabelDraft) => {
    dispatch(draftSaved({ userId, draft: changedDraft }));
    dispatch(saveSlice('labels'));
  }, AUTOSAVE_DELAY_MS);

  useEffect(() => {
    if (draft !== initialDraft) {
      saveDraft(draft);
    }
  }, [draft, initialDraft, saveDraft]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', saveDraft.flush);
      return () => {
        subscription.remove();
        saveDraft.flush();
      };
    }, [saveDraft]),
  );
}

/** The draft being edited, with `form` bound to its fields. */
export function useLabelDraft(prefill?: Partial<LabelFields>): LabelDraftState {
  const savedDraft = useAppSelector(selectLabelDraft);
  const [draft, updateDraft] = useState(
    () => savedDraft ?? createDraft(toShanghaiDate(Date.now())),
  );
  const form = useForm({ defaultValues: draft.fields, mode: 'onTouched' });
  const { subscribe, setValue } = form;
  useAutosave(draft);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          updateDraft(current => ({ ...current, fields: { ...values } })),
      }),
    [subscribe],
  );

  useEffect(() => {
    for (const name of LABEL_FIELD_NAMES) {
      const value = prefill?.[name];
      if (value !== undefined) {
        setValue(name, value, { shouldValidate: true });
      }
    }
  }, [prefill, setValue]);

  return { draft, updateDraft, form };
}
