import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AssignPassSheet } from '@/components/access/AssignPassSheet';
import { Button, TextButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Header, HeaderButton } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PROJECT_LIMITS } from '@/domain/entitlement';
import { useStores } from '@/hooks/useApp';
import { useOpenSheet } from '@/hooks/useSheet';

import { OfferCard } from './OfferCard';
import { usePrices } from './usePrices';
import { usePurchase } from './usePurchase';
import { useUpgradeIntent } from './useUpgradeIntent';

function RenewalTerms() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Column gap="xxs">
      <Text variant="caption" tone="secondary" isCentered>
        {t('upgrade.renewal')}
      </Text>
      <Row gap="xl" style={styles.links}>
        <TextButton label={t('upgrade.terms')} onPress={() => router.navigate('/about/terms')} />
        <TextButton
          label={t('upgrade.privacy')}
          onPress={() => router.navigate('/about/privacy')}
        />
      </Row>
    </Column>
  );
}

export function UpgradeScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { entitlementStore, projectStore } = useStores();
  const { feature, requirement, project, access } = useUpgradeIntent();
  const { startPurchase, busyAction, notice } = usePurchase(
    requirement === 'projectSlot' ? null : project?.id,
  );
  const { prices, hasFailed, retry } = usePrices();
  const hasPass = useStore(entitlementStore, (state) => state.entitlement.hasPass);
  const projectCount = useStore(projectStore, (state) => state.projects.size);

  const isTrade = access.tier === 'trade';
  const canBuy = !access.needsConfirmation && !isTrade;
  const isPassSufficient =
    requirement === 'projectSlot'
      ? projectCount < PROJECT_LIMITS.pass
      : requirement !== 'tradeTools';
  const isRenewal = !requirement && access.tradeTools === 'readOnly';
  const isPassRecommended =
    isPassSufficient && !isRenewal && !isTrade && (!hasPass || requirement === 'details');

  function describeReason(): string {
    if (access.needsConfirmation) return t('upgrade.unconfirmedReason');
    if (requirement === 'projectSlot') {
      return t(isPassSufficient ? 'upgrade.freeLimit' : 'upgrade.passLimit');
    }
    if (feature && feature !== 'newProject' && feature !== 'duplicateProject')
      return t(`features.${feature}.benefit`);
    if (isRenewal) return t('upgrade.renewalReason');
    return t(isTrade ? 'upgrade.tradeActive' : 'upgrade.generalReason');
  }

  function renderBuyButton(offer: 'pass' | 'trade', isRecommended: boolean) {
    const price = prices?.[offer];
    return (
      <Button
        label={price ? t(`upgrade.${offer}.buyAt`, { price }) : t(`upgrade.${offer}.buy`)}
        variant={isRecommended ? 'primary' : 'outline'}
        isBusy={busyAction === offer}
        isDisabled={busyAction !== null && busyAction !== offer}
        onPress={() => startPurchase(offer)}
      />
    );
  }

  const passCard = (
    <OfferCard key="pass" offer="pass" isOwned={hasPass} isRecommended={isPassRecommended}>
      {canBuy && !hasPass && renderBuyButton('pass', isPassRecommended)}
      {project && access.canAssignPass && requirement === 'details' && (
        <Button
          label={t('access.usePass')}
          onPress={() => openSheet(<AssignPassSheet projectId={project.id} />)}
        />
      )}
    </OfferCard>
  );
  const tradeCard = (
    <OfferCard key="trade" offer="trade" isOwned={isTrade} isRecommended={!isPassRecommended}>
      {canBuy && renderBuyButton('trade', !isPassRecommended)}
    </OfferCard>
  );

  return (
    <Screen
      header={
        <Header exit="close">
          <HeaderButton
            label={t('upgrade.restore')}
            isBusy={busyAction === 'restore'}
            onPress={() => startPurchase('restore')}
          />
        </Header>
      }
      footer={notice && <Notice isAlert {...notice} />}
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t(`upgrade.titles.${requirement ?? 'details'}`)}
        </Text>
        <Text tone="secondary">{describeReason()}</Text>
      </Column>
      {access.needsConfirmation && (
        <Notice
          tone="amber"
          icon="cloud-offline"
          title={t('access.unconfirmed.title')}
          message={t('access.unconfirmed.message')}
          action={{
            label: t('access.unconfirmed.action'),
            isBusy: busyAction === 'restore',
            onPress: () => startPurchase('restore'),
          }}
        />
      )}
      {canBuy && hasFailed && (
        <Notice
          tone="neutral"
          icon="cloud-offline"
          message={t('upgrade.noPrices')}
          action={{ label: t('actions.retry'), onPress: retry }}
        />
      )}
      {isPassRecommended ? [passCard, tradeCard] : [tradeCard, passCard]}
      <RenewalTerms />
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
