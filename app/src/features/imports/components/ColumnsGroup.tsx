import {
  FILE_FIELD_LABELS,
  type FileColumns,
  type FileField,
} from '@dispensary/domain';

import { Group, Row } from '@/components';

interface Props {
  columns: FileColumns;
  onChange?: () => void;
}

export function ColumnsGroup({ columns: { mapping }, onChange }: Props) {
  return (
    <Group caption="Columns read" footer="No other column is kept.">
      {(Object.keys(mapping.columns) as FileField[]).map(field => (
        <Row
          key={field}
          label={FILE_FIELD_LABELS[field]}
          value={mapping.columns[field]}
        />
      ))}
      {onChange && (
        <Row kind="action" label="Change columns" onPress={onChange} />
      )}
    </Group>
  );
}
