import { formatMoney } from '../../../functions/domain/money.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import ListRow from '../../components/common/ListRow.js';
import Notice from '../../components/common/Notice.js';
import Pill from '../../components/common/Pill.js';
import ScrollScreen from '../../components/common/ScrollScreen.js';
import { useServices } from '../../context/ServicesContext.js';
import { SERVICE_LABELS } from '../../utils/labels.js';
import NotificationPrompt from '../account/NotificationPrompt.js';
import IdentityStatusSection from '../verification/IdentityStatusSection.js';
import OwnProfileLoader from './OwnProfileLoader.js';
import { formatCount } from '../../utils/bookingLabels.js';

const TO_DO_PILL = <Pill tone="pending" label="To do" style={{ alignSelf: 'center' }} />;

function describeListing({ services, availability, city }) {
  if (services.length === 0) return { tone: 'warning', message: 'Add a service to appear in search.' };
  if (availability.length === 0)
    return { tone: 'warning', message: 'Add your hours so that owners can book you.' };
  return { tone: 'success', message: `Owners in ${city} can find and book you.` };
}

/** A section without a `summary` is still to do. */
function listSections({ bio, city, services, availability }, currency) {
  const dayCount = new Set(availability.map(({ weekday }) => weekday)).size;
  const describeService = ({ kind, priceMinor }) =>
    `${SERVICE_LABELS[kind].name}: ${formatMoney(priceMinor, currency)} per ${SERVICE_LABELS[kind].unit}`;
  return [
    { routeName: 'ProviderAbout', icon: 'account-outline', title: 'About you', summary: bio && city },
    {
      routeName: 'ProviderServices',
      icon: 'tag-outline',
      title: 'Services and prices',
      summary: services.map(describeService).join('\n'),
    },
    {
      routeName: 'ProviderSchedule',
      icon: 'calendar-clock',
      title: 'Weekly availability',
      summary: dayCount > 0 && `${formatCount(dayCount, 'day')} a week`,
    },
  ];
}

function ProviderSetupScreen({ navigation }) {
  const { config } = useServices();
  return (
    <OwnProfileLoader>
      {(profile) => (
        <ScrollScreen>
          {profile.verification === 'approved' && <Notice {...describeListing(profile)} />}
          <IdentityStatusSection profile={profile} />
          <NotificationPrompt message="Hear about your ID check and new requests right away." />
          <Card title="Your listing">
            {listSections(profile, config.currency).map(({ routeName, summary, ...rowProps }) => (
              <ListRow
                key={routeName}
                description={summary}
                trailing={summary ? null : TO_DO_PILL}
                onPress={() => navigation.navigate(routeName)}
                {...rowProps}
              />
            ))}
          </Card>
          <Button
            label="Preview your profile"
            icon="eye-outline"
            variant="outlined"
            onPress={() => navigation.navigate('ProviderProfile', { providerId: profile.id })}
          />
        </ScrollScreen>
      )}
    </OwnProfileLoader>
  );
}

export default ProviderSetupScreen;
