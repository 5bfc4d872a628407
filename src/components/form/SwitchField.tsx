import {useController, type FieldValues} from 'react-hook-form';
import SwitchRow from '../SwitchRow';
import type {Bound} from './bound';
import Field from './Field';

const SwitchField = <Typed extends FieldValues, Parsed>({
  control,
  name,
  label,
}: Bound<Typed, Parsed>) => {
  const {field, fieldState} = useController({control, name});
  return (
    <Field error={fieldState.error?.message}>
      <SwitchRow label={label} value={field.value} onChange={field.onChange} />
    </Field>
  );
};

export default SwitchField;
