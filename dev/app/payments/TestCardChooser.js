import { useEffect } from 'react';
import { create } from 'zustand';
import ChoiceField from '../../../src/components/common/ChoiceField.js';

const OPTIONS = [
  {
    value: 'succeeds',
    label: 'Succeeds',
    description: 'Test card ending in 4242',
    icon: 'credit-card-check-outline',
  },
  {
    value: 'declined',
    label: 'Declined',
    description: 'Test card ending in 0002',
    icon: 'credit-card-off-outline',
  },
  {
    value: 'threeDSecure',
    label: '3-D Secure',
    description: 'Test card ending in 3155',
    icon: 'credit-card-lock-outline',
  },
];

export const useTestCardStore = create(() => ({ cardName: 'succeeds' }));

/** Stands in for Stripe's card field. */
function TestCardChooser({ onChange }) {
  const cardName = useTestCardStore((state) => state.cardName);
  useEffect(() => onChange(true), [cardName, onChange]);
  return (
    <ChoiceField
      label="Test card"
      options={OPTIONS}
      value={cardName}
      onChange={(value) => useTestCardStore.setState({ cardName: value })}
    />
  );
}

export default TestCardChooser;
