import { useController } from 'react-hook-form';

/** Lets a field that takes `value`, `onChange` and `error` take `form` and `name` instead. */
export function bindable(Field) {
  function Bound({ form, name, ...props }) {
    const { field, fieldState } = useController({ control: form.control, name });
    const { value, onChange, ref } = field;
    const error = fieldState.error?.message;
    return <Field value={value} onChange={onChange} error={error} inputRef={ref} {...props} />;
  }

  return function Bindable(props) {
    return props.form ? <Bound {...props} /> : <Field {...props} />;
  };
}
