import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useWrite } from './useWrite';

/**
 * react-hook-form over a zod `schema`, whose parsed values go to `save`. A server's error lands
 * under the field that it names, and otherwise in `message`. What was typed is always kept.
 */
export function useSaveForm({ schema, defaultValues, save, onSaved }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [message, setMessage] = useState(null);
  // Read as the screen is left, which is before the form renders as clean.
  const finishing = useRef(false);

  /** Marks the form as having nothing to lose, so that `leave` is not asked about. */
  function finish(leave) {
    form.reset(form.getValues());
    finishing.current = true;
    leave();
    finishing.current = false;
  }

  const { run, busy, offline } = useWrite(save, {
    onDone: (result, values) => finish(() => onSaved?.(result, values)),
    onFailure(failure) {
      const named = Object.entries(failure.fields ?? {}).filter(([name]) => name in defaultValues);
      named.forEach(([name, text], index) =>
        form.setError(name, { message: text }, { shouldFocus: index === 0 }),
      );
      if (named.length === 0) setMessage(failure.message);
    },
  });

  function submit() {
    setMessage(null);
    return form.handleSubmit((values) => run(values))();
  }

  return { ...form, submit, busy, offline, message, finish, isFinishing: () => finishing.current };
}
