import ChoiceTile from '../common/ChoiceTile.js';
import Field from '../common/Field.js';

function ConsentField({ value, error, onChange }) {
  return (
    <Field error={error}>
      <ChoiceTile
        role="checkbox"
        label="I agree to this use of my ID"
        isSelected={value}
        onPress={() => onChange(!value)}
      />
    </Field>
  );
}

export default ConsentField;
