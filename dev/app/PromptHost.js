import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { create } from 'zustand';
import { paperTheme } from '../../src/styles/theme.js';

const usePromptStore = create(() => ({ element: null }));

/** Shows `Prompt` above the app, like a system sheet, and resolves to the value it passes to `onClose`. */
export function showPrompt(Prompt, props) {
  return new Promise((resolve) => {
    function handleClose(value) {
      usePromptStore.setState({ element: null });
      resolve(value);
    }
    usePromptStore.setState({ element: <Prompt {...props} onClose={handleClose} /> });
  });
}

function PromptHost() {
  const element = usePromptStore((state) => state.element);
  if (!element) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <PaperProvider theme={paperTheme}>{element}</PaperProvider>
    </View>
  );
}

export default PromptHost;
