import type { AuditLine } from '@dispensary/domain';

import { PickerRow } from '@/components';
import type { Selection } from '@/hooks/useSelection';

import { REASON_OPTIONS } from './reasons';
import type { LineProps } from './reviewActions';

interface Props extends Pick<LineProps, 'review'> {
  differences: AuditLine[];
  selection: Selection;
}

function targetOf({ differences, selection: { ids } }: Props) {
  if (ids)
    return {
      lines: differences.filter(line => ids.has(line.id)),
      which: 'the ticked',
    };
  const unexplained = differences.filter(line => !line.reason);
  const isSome =
    unexplained.length > 0 && unexplained.length < differences.length;
  return isSome
    ? { lines: unexplained, which: 'the other' }
    : { lines: differences, which: 'all' };
}

/** One reason for the ticked lines, or else for those that have none. */
export function BulkReasonRow(props: Props) {
  const { lines, which } = targetOf(props);
  return (
    <PickerRow
      label={`Set ${which} ${lines.length} to`}
      options={REASON_OPTIONS}
      value={null}
      disabled={lines.length === 0}
      onChange={reason => {
        props.selection.end();
        void props.review.explain(lines, reason);
      }}
    />
  );
}
