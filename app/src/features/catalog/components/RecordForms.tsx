import { type RefObject, useEffect, useRef, useState } from 'react';
import { type FormikValues, useFormikContext } from 'formik';
import { v4 as uuid } from 'uuid';

import { FormModal, type FormModalProps, Modal } from '@/components';
import { type Query, type Result, unwrap } from '@/data';
import { QueryState } from '@/features/sync';
import { goBack } from '@/navigation';

type SharedProps<Values, Parsed> = Omit<
  FormModalProps<Values, Parsed>,
  'onSubmit'
>;

/** Kept across attempts, so that saving again after a lost answer adds nothing twice. */
export const useNewId = () => useState(() => uuid())[0];

interface AddFormProps<Values, Parsed, Saved> extends SharedProps<
  Values,
  Parsed
> {
  save: (args: { body: Parsed & { id: string } }) => Promise<Result<Saved>>;
  onSaved?: (saved: Saved) => void;
}

export function AddForm<Values extends FormikValues, Parsed, Saved>({
  save,
  onSaved = goBack,
  ...form
}: AddFormProps<Values, Parsed, Saved>) {
  const id = useNewId();
  return (
    <FormModal
      {...form}
      onSubmit={async fields =>
        onSaved(unwrap(await save({ body: { ...fields, id } })))
      }
    />
  );
}

const differs = (a: unknown, b: unknown) =>
  JSON.stringify(a) !== JSON.stringify(b);

/** Shows a newer version of the record, unless the user has begun to edit it. */
function FollowRecord<Values>({
  latest,
  shown,
}: {
  latest: Values;
  shown: RefObject<Values>;
}) {
  const { dirty, resetForm } = useFormikContext<Values>();
  useEffect(() => {
    if (dirty || !differs(latest, shown.current)) return;
    shown.current = latest;
    resetForm({ values: latest });
  });
  return null;
}

interface EditFormProps<Values, Parsed> extends SharedProps<Values, Parsed> {
  save: (changes: Partial<Parsed>) => Promise<Result<unknown>>;
}

/** Saves only the fields that changed, so it never undoes someone else's edit. */
export function EditForm<Values extends FormikValues, Parsed extends object>({
  save,
  children,
  ...form
}: EditFormProps<Values, Parsed>) {
  const shown = useRef(form.initialValues);

  async function submit(fields: Parsed) {
    const before = form.schema.safeParse(shown.current).data;
    const changes: Partial<Parsed> = {};
    for (const key in fields)
      if (differs(fields[key], before?.[key])) changes[key] = fields[key];
    if (Object.keys(changes).length > 0) unwrap(await save(changes));
    goBack();
  }

  return (
    <FormModal {...form} onSubmit={submit}>
      {state => (
        <>
          <FollowRecord latest={form.initialValues} shown={shown} />
          {typeof children === 'function' ? children(state) : children}
        </>
      )}
    </FormModal>
  );
}

/** Stands in for an edit form until its record has loaded. */
export function LoadingForm({
  title,
  query,
}: {
  title: string;
  query: Query<unknown>;
}) {
  return (
    <Modal title={title}>
      <QueryState query={query}>{null}</QueryState>
    </Modal>
  );
}
