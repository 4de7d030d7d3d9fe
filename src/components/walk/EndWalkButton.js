import { StyleSheet } from 'react-native';
import Button from '../common/Button.js';

function EndWalkButton({ isLoading, onPress }) {
  return (
    <Button
      label="End Walk"
      icon="stop"
      variant="danger"
      isLoading={isLoading}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56 },
});

export default EndWalkButton;
