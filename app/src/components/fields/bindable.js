import { useController } from 'react-hook-form';

/**
 * Lets a field that takes `value`, `onChange` and `error` take `form` and `name` instead. `next`
 * names the field that the keyboard's return key moves to.
 */
export function bindable(Field) {
  function Bound({ form, name, next, ...props }) {
    const { field, fieldState } = useController({ control: form.control, name });
    const { value, onChange, ref } = field;
    const error = fieldState.error?.message;
    const onward = next && {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(next),
    };
    return (
      <Field
        value={value}
        onChange={onChange}
        error={error}
        inputRef={ref}
        {...onward}
        {...props}
      />
    );
  }

  return function Bindable(props) {
    return props.form ? <Bound {...props} /> : <Field {...props} />;
  };
}
