import type { ReactNode } from 'react';

import {
  countOf,
  formatDelta,
  formatQuantity,
  type ImportDifference,
  type ImportLine,
  type ImportSummary,
} from '@dispensary/domain';

import { Group, Row, type RowProps, Tile, TileGrid } from '@/components';

import { ListedGroup } from './ListedGroup';

interface Props {
  summary: ImportSummary;
}

export function LineRow({
  line,
  ...row
}: { line: ImportLine } & Partial<RowProps>) {
  return (
    <Row
      label={line.productName}
      code={line.tag}
      value={formatQuantity(line.quantity, line.unitOfMeasure)}
      {...row}
    />
  );
}

export function SummaryTiles({
  summary: { newPackages, matchingCount, differences, problems },
}: Props) {
  return (
    <TileGrid>
      <Tile label="New packages" icon="package" count={newPackages.count} />
      <Tile
        label="Match the book"
        icon="done"
        tone="success"
        count={matchingCount}
      />
      <Tile
        label="Differ"
        icon="discrepancy"
        tone={differences.count > 0 ? 'warning' : 'secondary'}
        count={differences.count}
      />
      <Tile
        label="Unusable rows"
        icon="alert"
        tone={problems.count > 0 ? 'danger' : 'secondary'}
        count={problems.count}
      />
    </TileGrid>
  );
}

function DifferenceRow({
  line,
  accepted,
}: {
  line: ImportDifference;
  accepted: boolean;
}) {
  const show = (quantity: number) =>
    formatQuantity(quantity, line.unitOfMeasure);
  return (
    <LineRow
      line={line}
      detail={`At the export: book ${show(line.bookQuantity)}, file ${show(line.fileQuantity)}`}
      value={formatDelta(line.change, line.unitOfMeasure)}
      valueTone={accepted ? 'warning' : 'secondary'}
      valueDetail={
        accepted
          ? `${show(line.quantity)} → ${show(line.result)}`
          : `stays ${show(line.quantity)}`
      }
      badge={
        line.awaitsApproval
          ? { label: 'Pending count', tone: 'warning' }
          : undefined
      }
    />
  );
}

export function DifferencesGroup({
  summary: { differences },
  accepted,
  children,
}: Props & { accepted: boolean; children?: ReactNode }) {
  return (
    <ListedGroup
      caption="Quantities that differ"
      footer={
        differences.items.some(line => line.awaitsApproval)
          ? 'A pending count may have found the same difference. If you take the file’s figure, recount before approving it.'
          : undefined
      }
      list={differences}
      renderRow={line => <DifferenceRow line={line} accepted={accepted} />}
    >
      {children}
    </ListedGroup>
  );
}

/** What an import does that needs no decision. */
export function OtherFindings({ summary }: Props) {
  const { newProductCount, newRooms, enrichedCount, outdatedCount } = summary;
  return (
    <>
      <ListedGroup
        caption="No unit in the file"
        footer="Whole numbers are taken as units, and products with fractions as grams. If that is wrong, change the columns or import the Metrc export first."
        list={summary.assumedUnits}
        renderRow={line => (
          <LineRow
            line={line}
            valueDetail={line.unitOfMeasure === 'each' ? 'units' : 'by weight'}
          />
        )}
      />
      <ListedGroup
        caption="Rounded to 0.01 g"
        list={summary.rounded}
        renderRow={line => (
          <LineRow line={line} valueDetail={`from ${line.roundedFrom}`} />
        )}
      />
      <ListedGroup
        caption="In the book, not in the file"
        footer="These keep their quantities."
        list={summary.absent}
        renderRow={line => <LineRow line={line} />}
      />
      <ListedGroup
        caption="New packages"
        list={summary.newPackages}
        renderRow={line => <LineRow line={line} valueDetail={line.room} />}
      />
      {newProductCount + newRooms.count + enrichedCount + outdatedCount > 0 && (
        <Group caption="Also">
          {newRooms.count > 0 && (
            <Row
              icon="room"
              label={countOf(newRooms.count, 'new room')}
              detail={newRooms.items.join(', ')}
            />
          )}
          {newProductCount > 0 && (
            <Row
              icon="product"
              label={countOf(newProductCount, 'new product')}
            />
          )}
          {enrichedCount > 0 && (
            <Row
              icon="barcode"
              label={`New details for ${countOf(enrichedCount, 'package')}`}
              detail="SKUs, costs, barcodes, source tags or a second room"
            />
          )}
          {outdatedCount > 0 && (
            <Row
              icon="history"
              label={`${countOf(outdatedCount, 'quantity', 'quantities')} not compared`}
              detail="The book has them from a later export"
            />
          )}
        </Group>
      )}
    </>
  );
}
