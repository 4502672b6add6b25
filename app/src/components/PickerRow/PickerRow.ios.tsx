import { useState } from 'react';

import { FieldProblem } from '../InputRow/FieldFrame';
import { Row } from '../Row';
import { OptionPicker, type PickerRowProps, PLACEHOLDER } from './OptionPicker';

/** The iOS picker is a tall wheel, so it unfolds beneath its row. */
export function PickerRow<Value extends string>(props: PickerRowProps<Value>) {
  const {
    label,
    options,
    value,
    placeholder = PLACEHOLDER,
    error,
    disabled,
  } = props;
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Row
        label={label}
        value={chosen?.label ?? placeholder}
        valueTone="accent"
        disabled={disabled}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <OptionPicker {...props} />}
      <FieldProblem label={label} error={error} />
    </>
  );
}
