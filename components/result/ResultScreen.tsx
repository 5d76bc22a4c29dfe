import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConversionNotice } from '@/components/pricing/ConversionNotice';
import { LocalPriceCard } from '@/components/pricing/LocalPriceCard';
import type { ProjectProps } from '@/components/project/ProjectRoute';
import { SectionTitle } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { Header, HeaderButton } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { calculateLocalRange, isOutsideLocalRange } from '@/domain/priceSource';
import { isAtypicalSize } from '@/domain/size';

import { BreakdownCard } from './BreakdownCard';
import { ClientCard } from './ClientCard';
import { FeatureTiles } from './FeatureTiles';
import { NewerDataNotice } from './NewerDataNotice';
import { RangeHero } from './RangeHero';
import { ScopeCard } from './ScopeCard';

export function ResultScreen({ project }: ProjectProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const localRange = calculateLocalRange(project);
  const isOutside = localRange !== null && isOutsideLocalRange(project.snapshot.mid, localRange);

  return (
    <Screen
      header={
        <Header title={project.name}>
          <HeaderButton
            label={t('result.editInputs')}
            onPress={() =>
              router.navigate({ pathname: '/wizard/country', params: { projectId: project.id } })
            }
          />
        </Header>
      }
    >
      <RangeHero project={project} />
      {isOutside && <LocalPriceCard project={project} range={localRange} />}
      <NewerDataNotice project={project} />
      <BreakdownCard project={project} />
      {localRange && !isOutside && <LocalPriceCard project={project} range={localRange} />}
      {!localRange && <ConversionNotice project={project} />}
      {isAtypicalSize(project.category, project.size, project.unit) && (
        <Notice tone="amber" icon="resize" message={t('result.atypicalSize')} />
      )}
      <FeatureTiles project={project} />
      <Deferred>
        <ClientCard project={project} />
        <SectionTitle>
          {t('result.scope', { category: t(`categories.${project.category}`) })}
        </SectionTitle>
        <ScopeCard project={project} />
        <Footnote>{t('notLive')}</Footnote>
      </Deferred>
    </Screen>
  );
}
