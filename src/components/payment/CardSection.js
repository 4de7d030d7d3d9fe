import Card from '../common/Card.js';
import Field from '../common/Field.js';
import IconText from '../common/IconText.js';

/** Card entry with the consent to save the card. `payment` is the result of `useCardPayment`. */
function CardSection({ payment: { CardInput, cardError, onCardChange } }) {
  return (
    <Card title="Pay with">
      <Field error={cardError}>
        <CardInput onChange={onCardChange} />
      </Field>
      <IconText icon="lock-outline">
        By continuing, you allow Amblepaw to save this card with Stripe, renew the hold if it runs out, and
        charge the total when this booking is completed.
      </IconText>
    </Card>
  );
}

export default CardSection;
