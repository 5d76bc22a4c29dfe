import { useRouter, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useApp';

interface ErrorScreenProps {
  cause: 'crash' | 'loadFailure' | 'notFound';
  icon: IconName;
  onAction: () => void;
}

function ErrorScreen({ cause, icon, onAction }: ErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={styles.centered}>
        <EmptyState
          artwork={<IconTile name={icon} tone="amber" size={72} />}
          title={t(`shell.${cause}.title`)}
          message={t(`shell.${cause}.message`)}
        >
          <Button label={t(`shell.${cause}.action`)} onPress={onAction} />
        </EmptyState>
      </View>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  // A crash during start-up happens before the root layout hides the splash screen.
  useEffect(() => SplashScreen.hide(), []);
  return <ErrorScreen cause="crash" icon="construct" onAction={retry} />;
}

export function LoadFailureScreen() {
  const { hydrationStore } = useStores();
  return <ErrorScreen cause="loadFailure" icon="folder-open" onAction={hydrationStore.hydrate} />;
}

export function NotFoundScreen() {
  const router = useRouter();
  return <ErrorScreen cause="notFound" icon="compass" onAction={() => router.dismissTo('/')} />;
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
