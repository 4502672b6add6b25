import { useState } from 'react';

import {
  type AuditLine,
  type EntryDraft,
  formatQuantity,
  lineInHand,
  roomsHolding,
  type Tally,
} from '@dispensary/domain';

import { Segmented } from '@/components';
import { useUser } from '@/data';
import { useRoomName } from '@/features/stock/hooks/useRoomName';

import { ItemInHand } from '../components/ItemInHand';
import { QuantityEntry } from '../components/QuantityEntry';
import { identityOfLine, statusOfLine } from './describeLine';
import { LineNotes } from './LineNotes';
import type { Selection } from './useAuditScanning';
import { Verdict } from './Verdict';

interface Props {
  line: AuditLine;
  tally: Tally;
  blind: boolean;
  prompt: Selection['prompt'];
  record: (draft: EntryDraft) => Promise<void>;
}

export function CurrentLine({ line, tally, blind, prompt, record }: Props) {
  const user = useUser();
  const roomName = useRoomName();
  const pkg = tally.packageOf(line);
  const { name, code, unit } = identityOfLine(line, pkg);
  const status = statusOfLine(line, unit, blind);

  // C9: a package kept in several rooms is counted one room at a time.
  const [chosen, setChosen] = useState<{ lineId: string; roomId: string }>();
  const rooms = pkg && line.packageId ? roomsHolding(pkg) : [];
  const firstRoomId = rooms.find(id => id === tally.audit.roomId) ?? rooms[0];
  const roomId =
    rooms.length < 2
      ? undefined
      : chosen?.lineId === line.id
        ? chosen.roomId
        : firstRoomId;

  const inHand = lineInHand(line, tally, user.id, roomId);
  const value = blind && line.bySku ? null : inHand.quantity;
  const showsExpected = !blind && !line.unmatched && line.state !== 'away';
  const isWeighed = unit === 'gram';

  return (
    <ItemInHand
      name={name}
      code={code}
      reference={
        showsExpected
          ? { label: 'Expected', value: formatQuantity(line.expectedQty, unit) }
          : undefined
      }
    >
      <LineNotes line={line} tally={tally} blind={blind} />
      {roomId && (
        <Segmented
          label="Room being counted"
          options={rooms.map(id => ({ value: id, label: roomName(id) }))}
          value={roomId}
          onChange={id => setChosen({ lineId: line.id, roomId: id })}
        />
      )}
      <QuantityEntry
        itemKey={`${line.id} ${roomId}`}
        label={isWeighed ? 'Weight' : 'Counted'}
        unit={unit}
        value={value}
        tare={isWeighed ? (inHand.tare ?? pkg?.tare ?? null) : undefined}
        onSave={({ quantity, tare }, countedAt) =>
          record({ ...inHand.total(quantity, tare), countedAt })
        }
        onStep={
          isWeighed || (blind && line.bySku)
            ? undefined
            : by => record(inHand.step(by))
        }
        shortcut={
          showsExpected && !roomId
            ? { label: 'Matches', quantity: line.expectedQty }
            : undefined
        }
        verdict={status && value !== null ? <Verdict {...status} /> : undefined}
        prompt={value === null ? prompt : undefined}
      />
    </ItemInHand>
  );
}
