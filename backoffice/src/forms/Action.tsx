import {useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {object, type ZodType} from 'zod';
import {useAnnounce} from '../components/Announcer';
import Dialog from './Dialog';
import Form from './Form';
import SubmitButton from './SubmitButton';
import {useApiForm} from './useApiForm';

export const NO_FIELDS = object({});

type Props<Typed, Body> = {
  label: string;
  question: string;
  /** Announced once the server has agreed. */
  done: string;
  shortcut?: string;
  harmful?: boolean;
  schema: ZodType<Body, Typed>;
  send: (body: Body) => Promise<unknown>;
  /** What will happen, and the schema's fields. */
  children: ReactNode;
};

/** A button that asks before it acts. What was typed is still there when a closed dialog is opened again. */
const Action = <Typed extends FieldValues, Body>({
  label,
  question,
  done,
  shortcut,
  harmful,
  schema,
  send,
  children,
}: Props<Typed, Body>) => {
  const announce = useAnnounce();
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);

  const form = useApiForm(schema, async (body): Promise<void> => {
    await send(body);
    close();
    form.fields.reset();
    announce(done);
  });

  return (
    <>
      <button
        className="button"
        data-harmful={harmful}
        aria-haspopup="dialog"
        aria-keyshortcuts={shortcut}
        onClick={() => setAsking(true)}>
        {label}
      </button>
      {isAsking && (
        <Dialog title={question} onClose={close}>
          <Form form={form}>
            {children}
            <div className="row end">
              <button type="button" className="button" onClick={close}>
                Cancel
              </button>
              <SubmitButton harmful={harmful}>{label}</SubmitButton>
            </div>
          </Form>
        </Dialog>
      )}
    </>
  );
};

export default Action;
