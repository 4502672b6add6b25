import type { ReactNode } from 'react';

import { formatProgress } from '@dispensary/domain';

import { Cell, ProgressBar, Text } from '@/components';

interface Props {
  counted: number;
  total: number;
  /** Follows the figures, as in "143 of 210 packages counted". */
  caption: string;
  children?: ReactNode;
}

export function ProgressCell({ counted, total, caption, children }: Props) {
  return (
    <Cell>
      <Text variant="callout" tone="secondary">
        <Text variant="heading">{formatProgress(counted, total)}</Text>{' '}
        {caption}
      </Text>
      <ProgressBar
        label={caption}
        value={counted}
        total={total}
        tone={counted === total ? 'success' : 'accent'}
      />
      {children}
    </Cell>
  );
}
