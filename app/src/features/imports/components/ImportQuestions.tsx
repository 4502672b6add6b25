import {
  formatDelta,
  type ImportChoices,
  type ImportLine,
  type ImportPreview,
  type Moved,
  type SourceHas,
} from '@dispensary/domain';

import { type Option, PickerRow } from '@/components';

import { LineRow } from './ImportFindings';
import { ListedGroup } from './ListedGroup';

const SOURCE_HAS: Option<SourceHas>[] = [
  { value: 'none', label: 'None of them' },
  { value: 'pushed', label: 'Those pushed to Metrc' },
  { value: 'all', label: 'All of them' },
];

const MOVED: Option<Moved>[] = [
  { value: 'after', label: 'After the count' },
  { value: 'before', label: 'Before the count' },
  { value: 'unknown', label: 'Not sure: recount' },
];

const renderChange = (line: ImportLine) => (
  <LineRow line={line} value={formatDelta(line.quantity, line.unitOfMeasure)} />
);

interface Props {
  preview: ImportPreview;
  disabled: boolean;
  onAnswer: (choices: ImportChoices) => unknown;
}

/** I2: what only a person knows about the file and the adjustments approved here. */
export function ImportQuestions({
  preview: { summary, sourceHas, moved },
  disabled,
  onAnswer,
}: Props) {
  return (
    <>
      <ListedGroup
        caption="Adjustments approved here"
        footer="Did the system that made this file already have these? Those that it lacked are kept on top of its figures."
        list={summary.adjusted}
        renderRow={renderChange}
      >
        <PickerRow
          label="The file includes"
          options={SOURCE_HAS}
          value={sourceHas}
          disabled={disabled}
          onChange={answer => onAnswer({ sourceHas: answer })}
        />
      </ListedGroup>
      <ListedGroup
        caption="A count may have found these too"
        footer="A sale that the book had not heard of shows as a loss in the next count. “Before” reverses that adjustment, so that the same stock is not taken off twice."
        list={summary.alsoCounted}
        renderRow={renderChange}
      >
        <PickerRow
          label="This stock moved"
          options={MOVED}
          value={moved}
          disabled={disabled}
          onChange={answer => onAnswer({ moved: answer })}
        />
      </ListedGroup>
    </>
  );
}
