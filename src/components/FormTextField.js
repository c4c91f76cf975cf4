import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A `TextField` bound to the field `name` of a react-hook-form `control`. */
const FormTextField = ({ control, name, rules, ...props }) => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
};

export default FormTextField;
