import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useFormik, type FormikValues } from 'formik';
import type { Schema } from 'yup';
import { useServices } from '@/src/contexts/ServicesContext';
import type { ActionResult } from '../data/useAsyncAction';
import { useDiscardGuard } from '../useDiscardGuard';

export interface SettingsFormOptions<Values> {
  initialValues: NoInfer<Values>;
  schema: Schema<Values>;
  onSave: (values: Values) => Promise<ActionResult<unknown>>;
}

/** A form that guards its unsaved input, and goes back once it is saved. */
export function useSettingsForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSave,
}: SettingsFormOptions<Values>) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [isClosing, setIsClosing] = useState(false);

  function handleResult({ isSuccess }: ActionResult<unknown>) {
    haptics.playHaptic(isSuccess ? 'success' : 'error');
    if (isSuccess) setIsClosing(true);
  }

  const form = useFormik<Values>({
    initialValues,
    validationSchema: schema,
    onSubmit: (values) => onSave(schema.cast(values)).then(handleResult),
  });
  const discardGuard = useDiscardGuard(form.dirty && !isClosing);

  // Declared after `useDiscardGuard`, whose effects must release the guard first.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return { form, discardGuard, isClosing, handleResult };
}
