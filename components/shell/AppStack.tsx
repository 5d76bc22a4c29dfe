import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. */
export function AppStack() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
