import { useFormState } from 'react-hook-form';
import AppText from './AppText.js';

/** Sits beside the main button of a form whose invalid field may be scrolled out of view. */
function FormErrorSummary({ form }) {
  const { errors } = useFormState({ control: form.control });
  if (Object.keys(errors).length === 0) return null;
  return (
    <AppText variant="detail" color="error" isCentered>
      Check the fields marked in red.
    </AppText>
  );
}

export default FormErrorSummary;
