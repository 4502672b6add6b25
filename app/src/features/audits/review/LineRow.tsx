import {
  type Action,
  Button,
  ButtonRow,
  Row,
  type RowProps,
  Text,
} from '@/components';
import { identityOfLine } from '@/features/scanning/audit/describeLine';

import { lineBadge } from '../wording';
import type { LineProps } from './reviewActions';

export const identityOf = ({ line, review }: LineProps) =>
  identityOfLine(line, review.tally.packageOf(line));

interface Props extends LineProps, Partial<RowProps> {
  explanation?: string;
  actions?: (Action | false)[];
}

/** A line of Review: its package, what is the matter, and what can be done about it. */
export function LineRow({
  line,
  review,
  explanation,
  actions = [],
  ...row
}: Props) {
  const { name, code } = identityOf({ line, review });
  const buttons = actions.filter(action => action !== false);
  return (
    <Row label={name} code={code} badge={lineBadge(line)} {...row}>
      {(!!explanation || buttons.length > 0) && (
        <>
          {!!explanation && <Text variant="callout">{explanation}</Text>}
          {buttons.length > 0 && (
            <ButtonRow>
              {buttons.map(action => (
                <Button
                  key={action.label}
                  kind="secondary"
                  size="small"
                  grow
                  accessibilityLabel={`${action.label}: ${name}`}
                  {...action}
                />
              ))}
            </ButtonRow>
          )}
        </>
      )}
    </Row>
  );
}
