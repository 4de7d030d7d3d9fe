import { FEE_PERCENT } from '../../../functions/domain/pricing.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import ButtonRow from '../common/ButtonRow.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import ScrollScreen from '../common/ScrollScreen.js';

const STEPS = [
  {
    icon: 'shield-check',
    title: 'Verify your ID',
    description: 'A photo of your ID and a selfie, seen only by our staff.',
  },
  {
    icon: 'tag-outline',
    title: 'Set your prices',
    description: 'Offer walks, boarding, daycare, or all three.',
  },
  { icon: 'calendar-clock', title: 'Choose your hours', description: 'You accept or decline every request.' },
  { icon: 'wallet', title: 'Get paid', description: `You keep ${100 - FEE_PERCENT}% of every booking.` },
];

function ProviderIntro({ isPending, onStart, onDismiss }) {
  const footer = (
    <ButtonRow>
      <Button label="Not now" variant="outlined" isDisabled={isPending} onPress={onDismiss} />
      <Button label="Become a provider" isLoading={isPending} onPress={onStart} />
    </ButtonRow>
  );
  return (
    <ScrollScreen footer={footer}>
      <AppText role="heading" aria-level={2} variant="title">
        Earn by caring for pets
      </AppText>
      <AppText color="textSecondary">Work on your own schedule, and build a reputation in your city.</AppText>
      <Card>
        {STEPS.map((step) => (
          <ListRow key={step.icon} {...step} />
        ))}
      </Card>
    </ScrollScreen>
  );
}

export default ProviderIntro;
