import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Grid } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { CATEGORY_GUIDES, getCategoryText } from '@/domain/referenceData';
import { convertSize, getMarketUnit, isAtypicalSize } from '@/domain/size';
import { SIZE_UNITS, type Category } from '@/domain/types';
import { useFormatters } from '@/hooks/useApp';
import { submitFields, useFieldValidation } from '@/hooks/useField';
import { getUnitSymbol } from '@/i18n/formatters';
import { playSelectionHaptic } from '@/services/haptics';

import { MeasurementCard } from './MeasurementCard';
import { SizeField } from './SizeField';
import { useDraftField, useSizeResult, useWizard } from './useWizard';
import { ContinueButton, StepTitle, WizardStep } from './WizardStep';

const PRESETS = ['small', 'medium', 'large'] as const;

function SizePresets({ category, size }: { category: Category; size: number | undefined }) {
  const { t } = useTranslation();
  const { draftStore } = useWizard();
  const { formatSize, formatFieldValue } = useFormatters();
  const unit = useDraftField('unit');
  const sizes = CATEGORY_GUIDES[category].typicalSizes[unit];
  return (
    <Grid
      role="radiogroup"
      aria-label={t('wizard.size.presetsLabel')}
      gap="sm"
      minCellWidth={80}
      maxColumnCount={3}
    >
      {PRESETS.map((preset) => (
        <TouchableCard
          key={preset}
          role="radio"
          aria-checked={sizes[preset] === size}
          isSelected={sizes[preset] === size}
          onPress={() => {
            playSelectionHaptic();
            draftStore.setState({ sizeText: formatFieldValue(sizes[preset]) });
          }}
          style={styles.preset}
        >
          <Text variant="label">{t(`wizard.size.presets.${preset}`)}</Text>
          <Text variant="caption" tone="secondary">
            {formatSize(sizes[preset], unit)}
          </Text>
        </TouchableCard>
      ))}
    </Grid>
  );
}

function SizeForm({ category, countryCode }: { category: Category; countryCode: string }) {
  const { t } = useTranslation();
  const { draftStore } = useWizard();
  const { formatSize } = useFormatters();
  const unit = useDraftField('unit');
  const sizeText = useDraftField('sizeText');
  const size = useFieldValidation(useSizeResult(), t('wizard.size.empty'));
  const marketUnit = getMarketUnit(countryCode);

  /** Echoes what was understood, converted if it was not typed in the market's unit. */
  function describeSize(value: number): string {
    const typedSize = formatSize(value, unit);
    if (unit === marketUnit) return t('wizard.size.echo', { size: typedSize });
    const convertedSize = formatSize(convertSize(value, unit, marketUnit), marketUnit);
    return t('wizard.size.converted', { size: typedSize, convertedSize });
  }

  return (
    <WizardStep
      step="size"
      footer={
        <ContinueButton nextStep="finish" onValidate={() => submitFields({ size }) !== null} />
      }
    >
      <StepTitle step="size" description={getCategoryText(category, countryCode).sizeDescription} />
      {marketUnit === 'm2' && (
        <SegmentedControl
          label={t('wizard.size.unitLabel')}
          options={SIZE_UNITS}
          getOptionLabel={(option) => t(`wizard.size.units.${option}`)}
          value={unit}
          onChange={draftStore.setUnit}
        />
      )}
      <SizeField
        label={t('wizard.size.label', { unit: getUnitSymbol(unit) })}
        unitSymbol={getUnitSymbol(unit)}
        value={sizeText}
        onChangeText={(text) => draftStore.setState({ sizeText: text })}
        hint={size.value === undefined ? t('wizard.size.hint') : describeSize(size.value)}
        {...size.errorProps}
      />
      <SizePresets category={category} size={size.value} />
      <MeasurementCard isRoof={category === 'roofing'} />
      {size.value !== undefined && isAtypicalSize(category, size.value, unit) && (
        <Notice tone="amber" icon="resize" message={t('result.atypicalSize')} />
      )}
    </WizardStep>
  );
}

export function SizeStep() {
  const category = useDraftField('category');
  const countryCode = useDraftField('countryCode');
  if (!category || !countryCode) return <Redirect href="/wizard/country" />;
  return <SizeForm category={category} countryCode={countryCode} />;
}

const styles = StyleSheet.create({
  preset: {
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
  },
});
