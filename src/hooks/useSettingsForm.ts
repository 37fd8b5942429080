import {yupResolver} from '@hookform/resolvers/yup';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type {AnyObjectSchema, Schema} from 'yup';

import {toAppError} from 'src/networking/errors';

interface SettingsFormOptions<Values, Settings> {
  schema: Schema<Settings>;
  /** The stored settings, or those of a new document. */
  values: Values;
  /** A rejection is shown under the field that it names, or else as the form's error. */
  onSave: (settings: Settings) => Promise<void>;
}

/**
 * A form over a live document. Fields that the user has not edited follow `values`, so that saving does not
 * restore what someone else has changed since the form opened.
 */
export function useSettingsForm<Values extends FieldValues, Settings extends FieldValues>({
  schema,
  values,
  onSave,
}: SettingsFormOptions<Values, Settings>): {
  form: UseFormReturn<Values, unknown, Settings>;
  submitForm: () => Promise<void>;
} {
  const form = useForm<Values, unknown, Settings>({
    resolver: yupResolver(schema as AnyObjectSchema) as Resolver<Values, unknown, Settings>,
    defaultValues: values as DefaultValues<Values>,
    values,
    resetOptions: {keepDirtyValues: true, keepDirty: true, keepErrors: true, keepIsSubmitted: true},
  });

  async function saveSettings(settings: Settings): Promise<void> {
    try {
      await onSave(settings);
    } catch (error) {
      const {field, message} = toAppError(error);
      const isFormField = field !== null && get(settings, field) !== undefined;
      form.setError(
        isFormField ? (field as FieldPath<Values>) : 'root',
        {message},
        {shouldFocus: isFormField},
      );
    }
  }

  // react-hook-form drops a submission, and calls neither handler, if new `values` arrive during its validation.
  async function submitForm(): Promise<void> {
    let isHandled = false;
    const markHandled = (): void => {
      isHandled = true;
    };
    await form.handleSubmit(settings => {
      markHandled();
      return saveSettings(settings);
    }, markHandled)();
    return isHandled ? undefined : submitForm();
  }

  return {form, submitForm};
}
