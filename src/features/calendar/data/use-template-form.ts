import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Schemas } from '../../../core/api/types';
import { createRangeValues, mergeRanges, type TemplateValues } from '../domain/template';
import { templateSchema } from '../domain/template-schema';

/** Returns a form in which each weekday follows `savedRanges` until the repairer edits it. */
export function useTemplateForm(
  savedRanges: readonly Schemas['TemplateRange'][],
): UseFormReturn<TemplateValues, unknown, Schemas['TemplateInput']> {
  const form = useForm({
    resolver: zodResolver(templateSchema),
    defaultValues: { ranges: savedRanges.map(createRangeValues) },
  });
  const { getValues, reset } = form;
  const appliedRanges = useRef(savedRanges);

  // `keepDirtyValues` merges an array by index, which mixes weekdays once a range is added or removed.
  useEffect(() => {
    if (savedRanges === appliedRanges.current) {
      return;
    }
    const original = appliedRanges.current.map(createRangeValues);
    const latest = savedRanges.map(createRangeValues);
    const ranges = mergeRanges({ original, edited: getValues('ranges'), latest });
    appliedRanges.current = savedRanges;
    reset({ ranges: latest });
    reset({ ranges }, { keepDefaultValues: true });
  }, [getValues, reset, savedRanges]);

  return form;
}
