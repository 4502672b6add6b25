import dayjs from 'dayjs';
import { z } from 'zod';

import { type ImportPreview, parseTimeOfDay, unique } from '@dispensary/domain';

import {
  Button,
  ButtonRow,
  Cell,
  Form,
  FormError,
  Group,
  PickerField,
  Row,
  SubmitButton,
  TextField,
} from '@/components';
import { formatDate, formatDateTime, formatTime } from '@/format';

const DAYS_OFFERED = 90;
const DAY = 'YYYY-MM-DD';

const exportTimeSchema = z
  .object({
    day: z.string(),
    time: z
      .string()
      .transform(parseTimeOfDay)
      .pipe(z.number('must be a time such as 9:00 AM')),
  })
  .transform(({ day, time }) => dayjs(day).millisecond(time).toISOString());

const dayOptions = (exportedAt: string) =>
  unique([
    ...Array.from({ length: DAYS_OFFERED }, (_, ago) =>
      dayjs().subtract(ago, 'day').format(DAY),
    ),
    dayjs(exportedAt).format(DAY),
  ]).map((value, ago) => ({
    value,
    label: ['Today', 'Yesterday'][ago] ?? formatDate(value),
  }));

interface Props {
  preview: ImportPreview;
  isEditing: boolean;
  onEditing: (isEditing: boolean) => void;
  onChange: (exportedAt: string) => unknown;
}

export function ExportTimeGroup({
  preview: { exportedAt, repeated },
  isEditing,
  onEditing,
  onChange,
}: Props) {
  return (
    <Group
      caption="Time of the export"
      footer={
        repeated
          ? 'These rows were imported before, so that import’s time stands.'
          : 'Sales before this time count as already in the file. Later ones still apply.'
      }
    >
      {isEditing ? (
        <Form
          schema={exportTimeSchema}
          initialValues={{
            day: dayjs(exportedAt).format(DAY),
            time: formatTime(exportedAt),
          }}
          onSubmit={onChange}
        >
          <PickerField
            name="day"
            label="Day"
            options={dayOptions(exportedAt)}
          />
          <TextField name="time" label="Time" inline autoFocus />
          <Cell>
            <FormError />
            <ButtonRow>
              <Button
                kind="secondary"
                size="small"
                label="Keep as it was"
                onPress={() => onEditing(false)}
              />
              <SubmitButton size="small" label="Set time" />
            </ButtonRow>
          </Cell>
        </Form>
      ) : (
        <Row
          icon="calendar"
          label="Exported"
          value={formatDateTime(exportedAt)}
          {...(!repeated && {
            valueTone: 'accent',
            onPress: () => onEditing(true),
          })}
        />
      )}
    </Group>
  );
}
