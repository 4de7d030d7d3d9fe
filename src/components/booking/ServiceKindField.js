import { SERVICE_KINDS } from '../../../functions/domain/pricing.js';
import { SERVICE_LABELS } from '../../utils/labels.js';
import ChoiceField from '../common/ChoiceField.js';

function ServiceKindField({ kinds = SERVICE_KINDS, value, onChange }) {
  const options = SERVICE_KINDS.filter((kind) => kinds.includes(kind)).map((kind) => ({
    value: kind,
    label: SERVICE_LABELS[kind].name,
    icon: SERVICE_LABELS[kind].icon,
  }));
  return (
    <ChoiceField
      label="Service"
      options={options}
      value={value}
      isCompact={options.length > 1}
      onChange={onChange}
    />
  );
}

export default ServiceKindField;
