import { LineRow } from './LineRow';
import type { LineProps } from './reviewActions';

/** C8: an unknown code. Its package may have been added since the scan. */
export function UnmatchedRow({
  onChoose,
  ...props
}: LineProps & { onChoose: () => void }) {
  const { line, review } = props;
  const added = review.tally.stock.withTag(line.scannedCode.toUpperCase());
  return (
    <LineRow
      {...props}
      detail={line.rawQty === null ? undefined : `Counted ${line.rawQty}`}
      actions={[
        added
          ? {
              label: `Link to ${added.productName}`,
              onPress: () => review.link(line, added),
            }
          : { label: 'Link to a package', onPress: onChoose },
      ]}
    />
  );
}
