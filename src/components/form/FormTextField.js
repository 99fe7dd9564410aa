import useFormField from '../../hooks/useFormField';
import TextField from './TextField';

export default function FormTextField({ name, ...textFieldProps }) {
  const { value, error, setValue, setTouched } = useFormField(name);

  return (
    <TextField
      value={value}
      error={error}
      onChangeText={text => setValue(text)}
      onBlur={() => setTouched(true)}
      {...textFieldProps}
    />
  );
}
