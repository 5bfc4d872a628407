import {useId, type InputHTMLAttributes} from 'react';
import {useField} from './useField';

type Props = InputHTMLAttributes<HTMLElement> & {
  name: string;
  label: string;
  multiline?: boolean;
};

const TextField = ({name, label, multiline, ...attributes}: Props) => {
  const id = useId();
  const {registration, marks, problem} = useField(name);
  const Control = multiline ? 'textarea' : 'input';
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        className="text-box"
        {...attributes}
        {...marks}
        {...registration}
      />
      {problem}
    </div>
  );
};

export default TextField;
