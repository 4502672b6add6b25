import { useContext, useEffect, useState } from 'react';
import { useField, useFormikContext } from 'formik';

import { ChoiceModal, type ChoiceModalProps } from '../ChoiceModal';
import { IconButton } from '../IconButton';
import { InputRow, type InputRowProps } from '../InputRow';
import { FieldProblem } from '../InputRow/FieldFrame';
import { PickerRow } from '../PickerRow';
import { type PickerRowProps, PLACEHOLDER } from '../PickerRow/OptionPicker';
import { QuantityRow, type QuantityRowProps } from '../QuantityRow';
import { Row } from '../Row';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { ShownFieldsContext } from './Form';

type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  name: string;
};

/**
 * Errors wait for the first submit. Shown on blur, they would move the form
 * under a finger that is on its way to the next field.
 */
function useBinding<Value>(name: string, blank: Value) {
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  const { submitCount } = useFormikContext();
  const shownFields = useContext(ShownFieldsContext);
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return {
    value: value ?? blank,
    onChange: (next: Value) => void setValue(next),
    error: submitCount > 0 ? error : undefined,
  };
}

export function TextField({ name, ...props }: Bound<InputRowProps>) {
  const { submitForm } = useFormikContext();
  return (
    <InputRow
      onSubmit={props.multiline ? undefined : submitForm}
      {...props}
      {...useBinding(name, '')}
    />
  );
}

export function PasswordField({
  isNew,
  ...props
}: Bound<InputRowProps> & { isNew?: boolean }) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      kind="password"
      secureTextEntry={!isShown}
      {...(isNew && {
        autoComplete: 'new-password',
        placeholder: 'At least 8 characters',
      })}
      trailing={
        <IconButton
          icon={isShown ? 'conceal' : 'reveal'}
          tone="secondary"
          label={isShown ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

export function QuantityField({ name, ...props }: Bound<QuantityRowProps>) {
  const { submitForm } = useFormikContext();
  return (
    <QuantityRow
      onSubmit={submitForm}
      {...props}
      {...useBinding<number | null>(name, null)}
    />
  );
}

export function SwitchField({ name, ...props }: Bound<SwitchRowProps>) {
  const { error, ...binding } = useBinding(name, false);
  return (
    <>
      <SwitchRow {...props} {...binding} />
      <FieldProblem label={props.label} error={error} />
    </>
  );
}

type OptionsFieldProps = Bound<PickerRowProps<string>>;

export function PickerField({ name, ...props }: OptionsFieldProps) {
  return <PickerRow {...props} {...useBinding(name, '')} />;
}

export function ChoiceField({
  name,
  label,
  options,
  placeholder = PLACEHOLDER,
  disabled,
  ...choices
}: OptionsFieldProps & Pick<ChoiceModalProps<string>, 'loading' | 'onSearch'>) {
  const { error, ...binding } = useBinding(name, '');
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === binding.value);
  return (
    <>
      <Row
        label={label}
        value={chosen?.label ?? placeholder}
        valueTone="accent"
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <FieldProblem label={label} error={error} />
      <ChoiceModal
        label={label}
        options={options}
        {...binding}
        {...choices}
        open={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function CheckListField({
  name,
  label,
  options,
  disabled,
}: OptionsFieldProps) {
  const { value, onChange, error } = useBinding<string[]>(name, []);
  const toggle = (one: string) =>
    onChange(
      value.includes(one)
        ? value.filter(other => other !== one)
        : [...value, one],
    );
  return (
    <>
      {options.map(option => (
        <Row
          key={option.value}
          label={option.label}
          detail={option.detail}
          disabled={disabled}
          checked={value.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
      <FieldProblem label={label} error={error} />
    </>
  );
}
