import dayjs from 'dayjs';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { BRAND_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { TIERS, type Tier } from '@/domain/types';
import { useAccess } from '@/hooks/useAccess';
import { useStores } from '@/hooks/useApp';

import type { FakeBilling } from './fakeBilling';
import { createSampleProjects } from './sampleProjects';

const FAILURES = ['none', 'offline', 'cancelled', 'refused', 'pending'] as const;
const DELAY_SECONDS = ['0', '2', '20'] as const;

interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

function Choice<Value extends string>(props: ChoiceProps<Value>) {
  return (
    <Column gap="xs">
      <Text variant="captionBold" tone="secondary">
        {props.label}
      </Text>
      <SegmentedControl {...props} getOptionLabel={(option) => option} />
    </Column>
  );
}

function DevControls({ billing, onClose }: { billing: FakeBilling; onClose: () => void }) {
  const { entitlementStore, projectStore, hydrationStore } = useStores();
  const { tier } = useAccess();
  const [billingState, setBillingState] = useState(billing.getState);

  function setTier(nextTier: Tier) {
    // The cache remembers a past subscription, so it is reset along with the fake.
    entitlementStore.setState({ entitlement: FREE_ENTITLEMENT });
    billing.setEntitlement({ ...FREE_ENTITLEMENT, tier: nextTier, hasPass: nextTier === 'pass' });
  }

  function expireCache() {
    billing.setFailure('offline');
    const lastVerifiedAt = dayjs().subtract(8, 'day').toISOString();
    entitlementStore.setState(({ entitlement }) => ({
      entitlement: { ...entitlement, lastVerifiedAt },
    }));
  }

  const commands = {
    'Load sample projects': () =>
      hydrationStore.runExclusive(() => projectStore.commitProjects(createSampleProjects())),
    'Lapse the subscription': billing.lapseSubscription,
    'Go offline for 8 days': expireCache,
    'Approve pending purchase': billing.completePendingPurchase,
  };

  return (
    <Card style={styles.card}>
      <Text variant="heading">Dev panel</Text>
      <Choice label="Tier" options={TIERS} value={tier} onChange={setTier} />
      <Choice
        label="Billing failure"
        options={FAILURES}
        value={billingState.failure ?? 'none'}
        onChange={(failure) => {
          billing.setFailure(failure === 'none' ? null : failure);
          setBillingState(billing.getState());
        }}
      />
      <Choice<string>
        label="Billing delay in seconds"
        options={DELAY_SECONDS}
        value={String(billingState.delayMs / 1000)}
        onChange={(seconds) => {
          billing.setDelay(Number(seconds) * 1000);
          setBillingState(billing.getState());
        }}
      />
      {Object.entries(commands).map(([label, runCommand]) => (
        <Button
          key={label}
          variant="quiet"
          label={label}
          onPress={() => {
            void runCommand();
            onClose();
          }}
        />
      ))}
      <Button label="Close panel" onPress={onClose} />
    </Card>
  );
}

/** A tab on the screen's edge that opens the controls of the fake billing. */
export function DevPanel({ billing }: { billing: FakeBilling }) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  return (
    <>
      <Pressable
        testID="dev-panel-tab"
        role="button"
        aria-label="Open the dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text variant="captionBold" allowFontScaling={false} style={styles.tabLabel}>
          {'D\nE\nV'}
        </Text>
      </Pressable>
      <Modal transparent visible={isOpen} onRequestClose={closePanel}>
        <View style={styles.backdrop}>
          <ScrollView contentContainerStyle={styles.content}>
            <DevControls billing={billing} onClose={closePanel} />
          </ScrollView>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '62%',
    width: SPACING.lg,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderTopLeftRadius: RADIUS.sm,
    borderBottomLeftRadius: RADIUS.sm,
    backgroundColor: BRAND_COLORS.amber,
  },
  tabLabel: { fontSize: 10, lineHeight: 12, color: BRAND_COLORS.ink },
  backdrop: { flex: 1, backgroundColor: `${BRAND_COLORS.ink}B3` },
  content: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', paddingVertical: 48 },
  card: { width: '100%', maxWidth: 440 },
});
