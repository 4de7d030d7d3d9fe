import { useController } from 'react-hook-form';
import TextField from './TextField.js';

/** Binds `component`, which takes `value`, `onChange` and `error`, to the field `name` of `form`. */
function FormField({ form, name, component: Component = TextField, ...componentProps }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return <Component ref={ref} value={value} onChange={onChange} error={error?.message} {...componentProps} />;
}

export default FormField;
