import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ApiError } from '../services/api/errors';
import type { ErrorCode } from '../types/api';
import { translateIssue } from '../utils/formFields';
import { useErrorMessage } from './useErrorMessage';

/** A form that `schema` validates, with its messages in the user's language. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
) {
  const { t } = useTranslation();
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => translateIssue(issue, t) }),
  });
}

interface SubmitOptions<Values extends FieldValues> {
  /** The field under which to show each API error. */
  fieldsByErrorCode?: Partial<Record<ErrorCode, FieldPath<Values>>>;
  onInvalid?: (errors: FieldErrors<Values>) => void;
}

/**
 * Validates `form` and calls `onValid`, once at a time. What `onValid` throws
 * is shown under its field, or else returned as `errorMessage`.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (output: Output) => Promise<unknown>,
  { fieldsByErrorCode, onInvalid }: SubmitOptions<Values> = {},
) {
  const getErrorMessage = useErrorMessage();
  const isRunningRef = useRef(false);

  function showError(error: unknown) {
    const fieldName =
      error instanceof ApiError && fieldsByErrorCode?.[error.code];
    form.setError(fieldName || 'root', { message: getErrorMessage(error) });
  }

  async function submitForm() {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      await form.handleSubmit(
        output => onValid(output).catch(showError),
        onInvalid,
      )();
      isRunningRef.current = false;
    }
  }

  return {
    submitForm,
    isSubmitting: form.formState.isSubmitting,
    errorMessage: form.formState.errors.root?.message,
  };
}
