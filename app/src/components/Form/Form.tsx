import { type ReactNode, useRef } from 'react';
import {
  Formik,
  type FormikErrors,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
  getIn,
  setIn,
  useFormikContext,
} from 'formik';
import { z } from 'zod';

import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';

export interface FormProps<Values, Parsed> {
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  /** To show a refusal, throw it or return `{ error }`. What was typed is kept. */
  onSubmit: (parsed: Parsed, form: FormikHelpers<Values>) => unknown;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

/** Where a problem that belongs to no one field is kept. */
const WHOLE_FORM = '_form';

const refusalSchema = z.object({ error: z.object({ message: z.string() }) });

export function Form<Values extends FormikValues, Parsed>({
  schema,
  initialValues,
  onSubmit,
  children,
}: FormProps<Values, Parsed>) {
  const running = useRef<Promise<void>>(null);

  function validate(values: Values) {
    const issues = schema.safeParse(values).error?.issues ?? [];
    return issues.reduce<FormikErrors<Values>>((errors, issue) => {
      const field = issue.path.join('.') || WHOLE_FORM;
      const isBlank =
        getIn(values, field, '') === null && issue.code === 'invalid_type';
      return getIn(errors, field)
        ? errors
        : setIn(errors, field, isBlank ? 'is required' : issue.message);
    }, {});
  }

  async function submit(values: Values, form: FormikHelpers<Values>) {
    form.setStatus(undefined);
    try {
      const result = await onSubmit(schema.parse(values), form);
      form.setStatus(refusalSchema.safeParse(result).data?.error.message);
    } catch (error) {
      form.setStatus(
        refusalSchema.safeParse({ error }).data?.error.message ?? String(error),
      );
    }
  }

  // A second tap or Enter joins the submission in progress.
  const submitOnce: typeof submit = (values, form) =>
    (running.current ??= submit(values, form).finally(() => {
      running.current = null;
    }));

  return (
    <Formik
      initialValues={initialValues}
      validate={validate}
      onSubmit={submitOnce}
    >
      {children}
    </Formik>
  );
}

export function FormError() {
  const { status, errors, submitCount } = useFormikContext();
  const message: string | undefined =
    status ?? (submitCount > 0 ? getIn(errors, WHOLE_FORM) : undefined);
  return message ? <Banner tone="danger" message={message} /> : null;
}

export function SubmitButton(props: Omit<ButtonProps, 'onPress'>) {
  const { submitForm, isSubmitting } = useFormikContext();
  return <Button loading={isSubmitting} {...props} onPress={submitForm} />;
}
