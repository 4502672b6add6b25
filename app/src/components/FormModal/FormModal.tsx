import type { FormikValues } from 'formik';

import { Form, FormError, type FormProps } from '../Form';
import { Modal, type ModalProps } from '../Modal';

export interface FormModalProps<Values, Parsed>
  extends
    FormProps<Values, Parsed>,
    Pick<ModalProps, 'title' | 'footer' | 'scroll' | 'onClose'> {
  submitLabel?: string | ((values: Values) => string);
  submitDisabled?: boolean;
}

export function FormModal<Values extends FormikValues, Parsed>({
  schema,
  initialValues,
  onSubmit,
  children,
  submitLabel = 'Save',
  submitDisabled,
  ...modal
}: FormModalProps<Values, Parsed>) {
  return (
    <Form schema={schema} initialValues={initialValues} onSubmit={onSubmit}>
      {form => (
        <Modal
          {...modal}
          dirty={form.dirty}
          notice={<FormError />}
          confirm={{
            label:
              typeof submitLabel === 'function'
                ? submitLabel(form.values)
                : submitLabel,
            onPress: form.submitForm,
            loading: form.isSubmitting,
            disabled: submitDisabled,
          }}
        >
          {typeof children === 'function' ? children(form) : children}
        </Modal>
      )}
    </Form>
  );
}
