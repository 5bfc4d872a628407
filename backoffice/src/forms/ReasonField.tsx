import {useFormContext} from 'react-hook-form';
import TextField from './TextField';

type Props = {
  /** Sentences that one click adds, by their short names. */
  phrases?: Record<string, string>;
};

const ReasonField = ({phrases}: Props) => {
  const {getValues, setValue, setFocus} = useFormContext<{reason: string}>();

  const add = (phrase: string) => {
    setValue('reason', `${getValues('reason').trim()} ${phrase}`.trim(), {
      shouldValidate: true,
    });
    setFocus('reason');
  };

  return (
    <>
      <TextField name="reason" label="Reason" multiline />
      {phrases && (
        <div className="row" role="group" aria-label="Add a common sentence">
          {Object.entries(phrases).map(([name, phrase]) => (
            <button
              key={name}
              type="button"
              className="chip"
              onClick={() => add(phrase)}>
              {name}
            </button>
          ))}
        </div>
      )}
    </>
  );
};

export default ReasonField;
