import { z } from 'zod';

import {
  type ColumnMapping,
  columnMappingSchema,
  FILE_FIELD_LABELS,
  FILE_FIELDS,
  type FileKind,
  mappingProblems,
  type MappingQuestion,
  withoutBlanks,
} from '@dispensary/domain';

import {
  Banner,
  Button,
  ButtonRow,
  Form,
  FormError,
  Group,
  PickerField,
  Screen,
  SubmitButton,
} from '@/components';

const FROM_THE_FILE = { value: '', label: 'As the file shows' };
const UNITS = [
  { value: '', label: 'As the quantity suggests' },
  { value: 'each', label: 'Each' },
  { value: 'gram', label: 'Grams' },
];
const DECIMAL_MARKS = [
  FROM_THE_FILE,
  { value: 'point', label: 'Point: 1,234.5' },
  { value: 'comma', label: 'Comma: 1.234,5' },
];
const DATE_ORDERS = [
  FROM_THE_FILE,
  { value: 'monthFirst', label: 'Month first: 1/31' },
  { value: 'dayFirst', label: 'Day first: 31/1' },
];

const schemaFor = (kind: FileKind) =>
  z
    .preprocess(withoutBlanks, columnMappingSchema)
    .superRefine(({ columns }, context) => {
      for (const { field, message } of mappingProblems(kind, columns))
        context.addIssue({ code: 'custom', path: ['columns', field], message });
    });

interface Props {
  kind: FileKind;
  filename: string | undefined;
  question: MappingQuestion;
  message: string | undefined;
  onSubmit: (mapping: ColumnMapping) => unknown;
  onCancel: () => void;
}

export function MappingStep({
  kind,
  filename,
  question,
  message,
  onSubmit,
  onCancel,
}: Props) {
  const { required, optional } = FILE_FIELDS[kind];
  const columns = question.headers.map((header, index) => {
    const example = question.examples?.[index];
    return {
      value: header,
      label: example ? `${header} · ${example}` : header,
    };
  });
  const columnsOrNone = [{ value: '', label: 'Not in this file' }, ...columns];
  const formats = (
    <Group caption="How values are written">
      <PickerField
        name="decimalMark"
        label="Decimal mark"
        options={DECIMAL_MARKS}
      />
      {kind === 'stock' ? (
        <PickerField
          name="defaultUnit"
          label="Rows with no unit"
          options={UNITS}
        />
      ) : (
        <PickerField name="dateOrder" label="Dates" options={DATE_ORDERS} />
      )}
    </Group>
  );

  return (
    <Form
      schema={schemaFor(kind)}
      initialValues={question.mapping}
      onSubmit={onSubmit}
    >
      <Screen
        title="Match columns"
        subtitle={filename}
        footer={
          <>
            <FormError />
            <ButtonRow>
              <Button kind="secondary" label="Cancel" onPress={onCancel} />
              <SubmitButton label="Preview" />
            </ButtonRow>
          </>
        }
      >
        {!!message && <Banner message={message} />}
        {question.ask && formats}
        <Group
          caption="Needed"
          footer="Your choices are remembered for files with the same columns."
        >
          {required.map(field => (
            <PickerField
              key={field}
              name={`columns.${field}`}
              label={FILE_FIELD_LABELS[field]}
              options={columns}
            />
          ))}
        </Group>
        <Group caption="Optional">
          {optional.map(field => (
            <PickerField
              key={field}
              name={`columns.${field}`}
              label={FILE_FIELD_LABELS[field]}
              options={columnsOrNone}
            />
          ))}
        </Group>
        {!question.ask && formats}
      </Screen>
    </Form>
  );
}
