import { useState } from 'react';

import { parseQuantity, type UnitOfMeasure } from '@dispensary/domain';

import { InputRow, type InputRowProps } from '../InputRow';

export interface QuantityRowProps extends Omit<
  InputRowProps,
  'value' | 'onChange' | 'kind'
> {
  /** Null while empty, and NaN while the text is no number. */
  value: number | null;
  onChange: (value: number | null) => void;
  unit?: UnitOfMeasure;
}

const read = (text: string) => (text.trim() ? parseQuantity(text) : null);

const suffixes = { each: 'units', gram: 'g' };

export function QuantityRow({
  value,
  onChange,
  unit,
  ...row
}: QuantityRowProps) {
  // "1." and "1,5" stay as typed for as long as they mean the current value.
  const [typed, setTyped] = useState('');
  const text = Object.is(read(typed), value) ? typed : String(value ?? '');
  return (
    <InputRow
      inline
      kind={unit === 'each' ? 'whole' : 'decimal'}
      suffix={unit && suffixes[unit]}
      placeholder="—"
      {...row}
      value={text}
      onChange={next => {
        setTyped(next);
        onChange(read(next));
      }}
    />
  );
}
