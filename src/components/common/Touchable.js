import { TouchableRipple } from 'react-native-paper';

/** The base of every control: press feedback, clipped to the `borderRadius` in `style`. */
function Touchable({ role = 'button', isDisabled = false, onPress, children, ...pressableProps }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

export default Touchable;
