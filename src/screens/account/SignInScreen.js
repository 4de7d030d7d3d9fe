import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../../components/common/AppText.js';
import Button from '../../components/common/Button.js';
import Card from '../../components/common/Card.js';
import ListRow from '../../components/common/ListRow.js';
import Logo from '../../components/common/Logo.js';
import { useSignIn } from '../../hooks/useSignIn.js';
import { brandGradient, colors, spacing } from '../../styles/theme.js';

const BENEFITS = [
  {
    icon: 'shield-check',
    title: 'ID-checked people',
    description: 'Every walker and sitter, before their first booking.',
  },
  {
    icon: 'map-marker-path',
    title: 'Every walk, live',
    description: 'Follow the route on a map as it happens.',
  },
  {
    icon: 'credit-card-check',
    title: 'Pay when it’s done',
    description: 'Your card is charged only after the care.',
  },
];

function SignInScreen() {
  const signIn = useSignIn();
  return (
    <LinearGradient colors={brandGradient} style={styles.fill}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <View style={styles.logo}>
              <Logo size={72} />
            </View>
            <AppText role="heading" color="onPrimary" isBold style={styles.name}>
              Amblepaw
            </AppText>
            <AppText color="onPrimary" isCentered>
              Walks, boarding and daycare with people you can trust.
            </AppText>
          </View>
          <Card style={styles.card}>
            {BENEFITS.map((benefit) => (
              <ListRow key={benefit.icon} {...benefit} />
            ))}
            <Button
              label="Continue with Google"
              icon="google"
              isLoading={signIn.isPending}
              onPress={signIn.run}
            />
          </Card>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.large,
    padding: spacing.medium,
  },
  brand: { alignItems: 'center', gap: spacing.small, paddingHorizontal: spacing.large },
  logo: { padding: spacing.medium, borderRadius: 52, backgroundColor: colors.successContainer },
  name: { fontSize: 36, lineHeight: 44 },
  card: { gap: spacing.medium, padding: spacing.large },
});

export default SignInScreen;
