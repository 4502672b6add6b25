import { createContext, type ReactNode, useRef, useState } from 'react';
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

import { describeIssue } from '@dispensary/domain';

import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';

export interface FormProps<Values, Parsed> {
  schema: z.ZodType<Parsed>;
  initialValues: Values;
  /** To show a refusal, throw it or return `{ error }`. What was typed is kept. */
  onSubmit: (parsed: Parsed, form: FormikHelpers<Values>) => unknown;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

/** The names of the fields on screen, which can each show their own problem. */
export const ShownFieldsContext = createContext(new Set<string>());

/** Where a problem that no field can show is kept. */
const WHOLE_FORM = '_form';

const problemSchema = z.object({
  message: z.string(),
  field: z.string().optional(),
});
const refusalSchema = z.object({
  error: z.union([
    z.object({ failure: problemSchema }).transform(error => error.failure),
    problemSchema,
  ]),
});

export function Form<Values extends FormikValues, Parsed>({
  schema,
  initialValues,
  onSubmit,
  children,
}: FormProps<Values, Parsed>) {
  const [shownFields] = useState(() => new Set<string>());
  const running = useRef<Promise<void>>(null);

  function validate(values: Values) {
    let errors: FormikErrors<Values> = {};
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      const path = `${issue.path.join('.')}.`;
      const field = [...shownFields].find(name => path.startsWith(`${name}.`));
      const key = field ?? WHOLE_FORM;
      if (getIn(errors, key)) continue;
      const isBlank =
        getIn(values, key) == null &&
        issue.code.startsWith('invalid_') &&
        /^[a-z]|^Invalid/.test(issue.message);
      const ownMessage = isBlank ? 'is required' : issue.message;
      const formMessage =
        issue.path.length > 0 ? describeIssue(issue) : issue.message;
      errors = setIn(errors, key, field ? ownMessage : formMessage);
    }
    return errors;
  }

  function showRefusal(outcome: unknown, form: FormikHelpers<Values>) {
    const refusal = refusalSchema.safeParse(outcome).data?.error;
    if (!refusal) return;
    const { field = '', message } = refusal;
    if (shownFields.has(field) && message.startsWith(`${field} `))
      form.setFieldError(field, message.slice(field.length + 1));
    else form.setStatus(message);
  }

  async function submit(values: Values, form: FormikHelpers<Values>) {
    form.setStatus(undefined);
    try {
      showRefusal(await onSubmit(schema.parse(values), form), form);
    } catch (error) {
      showRefusal({ error }, form);
    }
  }

  // A second tap or Enter joins the submission in progress.
  const submitOnce: typeof submit = (values, form) =>
    (running.current ??= submit(values, form).finally(() => {
      running.current = null;
    }));

  return (
    <ShownFieldsContext value={shownFields}>
      <Formik
        initialValues={initialValues}
        validate={validate}
        onSubmit={submitOnce}
      >
        {typeof children === 'function' ? children : <>{children}</>}
      </Formik>
    </ShownFieldsContext>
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
