import type {Control, FieldPath, FieldValues} from 'react-hook-form';

/** The props that tie a control to one field of a form. */
export type Bound<Typed extends FieldValues, Parsed> = {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
  label: string;
};
