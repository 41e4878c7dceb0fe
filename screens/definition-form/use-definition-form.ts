import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useDebouncedValue } from '@/components/hooks/use-debounced-value';
import { type DefinitionCandidate, type DefinitionError, validateDefinition } from '@/lib/definitions/validate';
import { useServices } from '@/lib/services';
import { useDefinitionsStore, useToastStore } from '@/stores/hooks';

import { applyFormValues, createFormValues } from './form-values';

/** Typing `cost` passes through the built-in names `c` and `cos`, so an error is shown only after this pause. */
const ERROR_DELAY_MS = 600;

export function useDefinitionForm(original: DefinitionCandidate) {
  const { haptics } = useServices();
  const { definitions, saveDefinition } = useDefinitionsStore((state) => state);
  const showToast = useToastStore((state) => state.showToast);
  const { control, formState, setFocus, setValue } = useForm({ defaultValues: createFormValues(original) });
  const { isDirty, dirtyFields } = formState;
  const candidate = useWatch({ control, compute: (values) => applyFormValues(original, values) });
  const errors = useMemo(() => validateDefinition(candidate, definitions), [candidate, definitions]);
  const debouncedErrors = useDebouncedValue(errors, ERROR_DELAY_MS);
  const [submission, setSubmission] = useState<{ candidate: DefinitionCandidate; error: DefinitionError | null }>();
  const isSaved = submission?.error === null;

  function isVisible({ field, title, isIncomplete }: DefinitionError): boolean {
    if (isIncomplete && submission === undefined) return false;
    return debouncedErrors.some((error) => error.field === field && error.title === title);
  }

  function listVisibleErrors(): DefinitionError[] {
    if (submission?.error === null) return [];
    return submission?.candidate === candidate ? [submission.error, ...errors] : errors.filter(isVisible);
  }

  function saveCandidate() {
    if (isSaved) return;
    const error = saveDefinition(candidate);
    setSubmission({ candidate, error });
    haptics.playEffect(error === null ? 'success' : 'error');
    if (error === null) showToast({ tone: 'success', title: 'Saved' });
    else setFocus(error.field);
  }

  return {
    control,
    candidate,
    errors: listVisibleErrors(),
    isSaved,
    hasChanges: isDirty && (original.id !== undefined || Object.keys(dirtyFields).some((field) => field !== 'type')),
    setFocus,
    setValue,
    saveCandidate,
  };
}
