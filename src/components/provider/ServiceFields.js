import { useWatch } from 'react-hook-form';
import { formatMoney } from '../../../functions/domain/money.js';
import { FEE_PERCENT, SERVICE_KINDS, splitPrice } from '../../../functions/domain/pricing.js';
import { includesStay } from '../../../functions/domain/schemas/providerProfile.js';
import { createPriceTextSchema } from '../../../functions/domain/schemas/typedNumbers.js';
import { SERVICE_LABELS } from '../../utils/labels.js';
import ContactDetailsFields from '../account/ContactDetailsFields.js';
import Card from '../common/Card.js';
import ChoiceField from '../common/ChoiceField.js';
import FormField from '../common/FormField.js';

const DESCRIPTIONS = {
  walk: 'From the owner’s door',
  boarding: 'Overnight, in your home',
  daycare: 'By day, in your home',
};

const KIND_OPTIONS = SERVICE_KINDS.map((kind) => ({
  value: kind,
  label: SERVICE_LABELS[kind].name,
  icon: SERVICE_LABELS[kind].icon,
  description: DESCRIPTIONS[kind],
}));

function describeNet(priceText, currency) {
  const { data: priceMinor } = createPriceTextSchema(currency).safeParse(priceText);
  if (!priceMinor) return `In ${currency}. Amblepaw’s fee is ${FEE_PERCENT}%.`;
  const { netMinor } = splitPrice(priceMinor);
  return `Owners pay ${formatMoney(priceMinor, currency)}. You earn ${formatMoney(netMinor, currency)}.`;
}

function ServiceFields({ form, currency }) {
  const { kinds, prices } = useWatch({ control: form.control });
  return (
    <>
      <FormField
        form={form}
        name="kinds"
        label="What do you offer?"
        hint={kinds.length === 0 ? 'With no service, you don’t appear in search.' : undefined}
        component={ChoiceField}
        options={KIND_OPTIONS}
        isMultiple
      />
      {kinds.length > 0 && (
        <Card title="Prices">
          {SERVICE_KINDS.filter((kind) => kinds.includes(kind)).map((kind) => (
            <FormField
              key={kind}
              form={form}
              name={`prices.${kind}`}
              label={`${SERVICE_LABELS[kind].name}, per ${SERVICE_LABELS[kind].unit}`}
              hint={describeNet(prices[kind], currency)}
              inputMode="decimal"
            />
          ))}
        </Card>
      )}
      {includesStay(kinds) && (
        <Card title="Where pets stay">
          <ContactDetailsFields
            form={form}
            name="homeDetails"
            addressLabel="Home address"
            addressHint="An owner sees it only after you accept their booking."
          />
        </Card>
      )}
    </>
  );
}

export default ServiceFields;
