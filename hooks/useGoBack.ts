import { useRouter } from 'expo-router';

/** A screen opened by a cold deep link may have nothing beneath it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
