import type { ImportSummary, RowProblem } from '@dispensary/domain';

import { Row, SwitchRow, type SwitchRowProps } from '@/components';

import { ListedGroup } from './ListedGroup';

export const AGREE_TO_LEAVE_OUT =
  'Correct the file, or leave out the rows that cannot be used.';

export const renderProblem = ({ row, tag, message }: RowProblem) => (
  <Row label={`Row ${row}`} detail={message} code={tag} />
);

interface Props {
  problems: ImportSummary['problems'];
  /** Absent once the file has been applied. */
  agreement?: Pick<SwitchRowProps, 'value' | 'onChange'>;
}

export function ProblemsGroup({ problems, agreement }: Props) {
  return (
    <ListedGroup
      caption={agreement ? 'Rows that cannot be used' : 'Rows left out'}
      list={problems}
      renderRow={renderProblem}
    >
      {agreement && (
        <SwitchRow
          icon="alert"
          iconTone="danger"
          label="Leave these rows out"
          {...agreement}
        />
      )}
    </ListedGroup>
  );
}
