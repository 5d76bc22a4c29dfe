import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. */
export function AppStack() {
  const animation = useReducedMotion() ? 'fade' : 'default';
  // Swiping back from anywhere would compete with the slider, so only the edge swipe is on.
  return (
    <Stack screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }} />
  );
}
