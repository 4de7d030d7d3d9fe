// The route table. A tab is shown to its `roles`; open it with `navigate('Tabs', { screen: name })`.
import DeleteAccountScreen from './account/DeleteAccountScreen.js';
import EditProfileScreen from './account/EditProfileScreen.js';
import SettingsScreen from './account/SettingsScreen.js';
import BookingDetailScreen from './booking/BookingDetailScreen.js';
import BookingFormScreen from './booking/BookingFormScreen.js';
import PaymentScreen from './booking/PaymentScreen.js';
import UpdatePaymentScreen from './booking/UpdatePaymentScreen.js';
import ChatScreen from './chat/ChatScreen.js';
import InboxScreen from './chat/InboxScreen.js';
import EarningsScreen from './earnings/EarningsScreen.js';
import BookingsHomeScreen from './home/BookingsHomeScreen.js';
import PetFormScreen from './pets/PetFormScreen.js';
import PetsScreen from './pets/PetsScreen.js';
import ProviderAboutScreen from './providerSetup/ProviderAboutScreen.js';
import ProviderScheduleScreen from './providerSetup/ProviderScheduleScreen.js';
import ProviderServicesScreen from './providerSetup/ProviderServicesScreen.js';
import ProviderSetupScreen from './providerSetup/ProviderSetupScreen.js';
import ReviewFormScreen from './reviews/ReviewFormScreen.js';
import FindCareScreen from './search/FindCareScreen.js';
import ProviderProfileScreen from './search/ProviderProfileScreen.js';
import IdentityCheckScreen from './verification/IdentityCheckScreen.js';
import IdentityHistoryScreen from './verification/IdentityHistoryScreen.js';
import SubmissionReviewScreen from './verification/SubmissionReviewScreen.js';
import VerifierDecisionsScreen from './verification/VerifierDecisionsScreen.js';
import VerifierQueueScreen from './verification/VerifierQueueScreen.js';
import ActiveWalkScreen from './walk/ActiveWalkScreen.js';
import LiveWalkScreen from './walk/LiveWalkScreen.js';
import WalkSummaryScreen from './walk/WalkSummaryScreen.js';

export const TAB_ROUTES = [
  {
    name: 'Home',
    path: 'home',
    component: BookingsHomeScreen,
    title: 'Home',
    icon: 'home',
    roles: ['owner', 'provider'],
  },
  {
    name: 'FindCare',
    path: 'find-care',
    component: FindCareScreen,
    title: 'Find care',
    icon: 'magnify',
    roles: ['owner'],
  },
  { name: 'Pets', path: 'pets', component: PetsScreen, title: 'My Pets', icon: 'paw', roles: ['owner'] },
  {
    name: 'ProviderSetup',
    path: 'provider-setup',
    component: ProviderSetupScreen,
    title: 'Provider setup',
    label: 'Setup',
    icon: 'card-account-details',
    roles: ['provider'],
  },
  {
    name: 'Earnings',
    path: 'earnings',
    component: EarningsScreen,
    title: 'Earnings',
    icon: 'wallet',
    roles: ['provider'],
  },
  {
    name: 'Inbox',
    path: 'messages',
    component: InboxScreen,
    title: 'Messages',
    icon: 'message-text',
    roles: ['owner', 'provider'],
  },
  {
    name: 'VerifierQueue',
    path: 'verifier/queue',
    component: VerifierQueueScreen,
    title: 'Verifier queue',
    label: 'Queue',
    icon: 'clipboard-account',
    roles: ['verifier'],
  },
  {
    name: 'VerifierDecisions',
    path: 'verifier/decided',
    component: VerifierDecisionsScreen,
    title: 'Decided',
    icon: 'clipboard-check',
    roles: ['verifier'],
  },
  {
    name: 'Settings',
    path: 'settings',
    component: SettingsScreen,
    title: 'Settings',
    icon: 'cog',
    roles: ['owner', 'provider', 'verifier'],
  },
];

export const STACK_ROUTES = [
  { name: 'PetForm', path: 'pet/:petId?', component: PetFormScreen, title: 'Pet' },
  {
    name: 'ProviderProfile',
    path: 'providers/:providerId',
    component: ProviderProfileScreen,
    title: 'Profile',
  },
  {
    name: 'BookingForm',
    path: 'providers/:providerId/book',
    component: BookingFormScreen,
    title: 'Book care',
  },
  { name: 'Payment', path: 'providers/:providerId/payment', component: PaymentScreen, title: 'Payment' },
  { name: 'BookingDetail', path: 'bookings/:bookingId', component: BookingDetailScreen, title: 'Booking' },
  {
    name: 'UpdatePayment',
    path: 'bookings/:bookingId/payment',
    component: UpdatePaymentScreen,
    title: 'Update payment',
  },
  { name: 'Chat', path: 'bookings/:bookingId/chat', component: ChatScreen, title: 'Chat' },
  {
    name: 'ReviewForm',
    path: 'bookings/:bookingId/review',
    component: ReviewFormScreen,
    title: 'Write a review',
  },
  {
    name: 'ActiveWalk',
    path: 'bookings/:bookingId/active',
    component: ActiveWalkScreen,
    title: 'Active walk',
  },
  { name: 'LiveWalk', path: 'bookings/:bookingId/live', component: LiveWalkScreen, title: 'Live walk' },
  {
    name: 'WalkSummary',
    path: 'bookings/:bookingId/summary',
    component: WalkSummaryScreen,
    title: 'Walk summary',
  },
  { name: 'ProviderAbout', path: 'provider-setup/about', component: ProviderAboutScreen, title: 'About you' },
  {
    name: 'ProviderServices',
    path: 'provider-setup/services',
    component: ProviderServicesScreen,
    title: 'Services and prices',
  },
  {
    name: 'ProviderSchedule',
    path: 'provider-setup/availability',
    component: ProviderScheduleScreen,
    title: 'Weekly availability',
  },
  {
    name: 'IdentityCheck',
    path: 'provider-setup/identity',
    component: IdentityCheckScreen,
    title: 'Verify your ID',
  },
  {
    name: 'IdentityHistory',
    path: 'provider-setup/privacy',
    component: IdentityHistoryScreen,
    title: 'Privacy history',
  },
  {
    name: 'SubmissionReview',
    path: 'verifier/submissions/:submissionId',
    component: SubmissionReviewScreen,
    title: 'Review submission',
    isVerifierOnly: true,
  },
  { name: 'EditProfile', path: 'settings/profile', component: EditProfileScreen, title: 'Your profile' },
  {
    name: 'DeleteAccount',
    path: 'settings/delete-account',
    component: DeleteAccountScreen,
    title: 'Delete account',
  },
];
