import type { DefinitionCandidate } from '@/lib/definitions/validate';
import type { DefinitionType } from '@/lib/storage/definitions-format';

export interface FormValues {
  type: DefinitionType;
  name: string;
  params: string;
  body: string;
  description: string;
}

export function createFormValues({ type, name, params, body, description }: DefinitionCandidate): FormValues {
  return { type, name, params: params.join(', ') || 'x', body, description: description ?? '' };
}

/** Applies `values` to `original`. A stored result keeps its angle mode for as long as its text is unchanged. */
export function applyFormValues(original: DefinitionCandidate, values: FormValues): DefinitionCandidate {
  const body = values.body.trim();
  return {
    ...(body === original.body ? original : { id: original.id }),
    type: values.type,
    name: values.name.trim(),
    params: values.type === 'function' ? values.params.split(/[\s,()]+/).filter(Boolean) : [],
    body,
    description: values.description.trim() || null,
  };
}
