import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/illustrations/Illustration';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Grid } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { CATEGORIES, type Category } from '@/domain/types';
import { playSelectionHaptic } from '@/services/haptics';

import { ChangeWarning } from './ChangeWarning';
import { useDraftField, useWizard } from './useWizard';
import { ContinueButton, StepTitle, WizardStep } from './WizardStep';

function CategoryCard({ category, isSelected }: { category: Category; isSelected: boolean }) {
  const { t } = useTranslation();
  const { draftStore } = useWizard();
  return (
    <TouchableCard
      role="radio"
      aria-label={t(`categories.${category}`)}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={() => {
        playSelectionHaptic();
        draftStore.setState({ category });
      }}
      style={styles.card}
    >
      <CategoryTile category={category} size={60} isOnTint={isSelected} />
      <Text variant="label">{t(`categories.${category}`)}</Text>
      {isSelected && (
        <View style={styles.check}>
          <Icon name="checkmark-circle" tone="brand" size={24} />
        </View>
      )}
    </TouchableCard>
  );
}

export function CategoryStep() {
  const { t } = useTranslation();
  const selectedCategory = useDraftField('category');
  return (
    <WizardStep
      step="category"
      footer={
        <>
          <ChangeWarning field="category" />
          <ContinueButton
            nextStep="size"
            missingMessage={selectedCategory ? undefined : t('wizard.category.missing')}
          />
        </>
      }
    >
      <StepTitle step="category" />
      <Grid role="radiogroup" aria-label={t('wizard.category.title')} minCellWidth={130}>
        {CATEGORIES.map((category) => (
          <CategoryCard
            key={category}
            category={category}
            isSelected={category === selectedCategory}
          />
        ))}
      </Grid>
    </WizardStep>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 14, gap: 10 },
  check: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
