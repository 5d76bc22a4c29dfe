import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PlanNotice } from '@/components/access/PlanNotice';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { NumberField, TextField } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { useSubmitAction } from '@/components/ui/useAction';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { snapMarkup } from '@/domain/markup';
import { MARKUP_RULE, TEXT_RULES } from '@/domain/validation';
import { useAccess } from '@/hooks/useAccess';
import { useFormatters, useStores } from '@/hooks/useApp';
import { submitFields, useNumberField, useTextField } from '@/hooks/useField';
import { useGoBack } from '@/hooks/useGoBack';
import { playSuccessHaptic } from '@/services/haptics';

import { LogoCard } from './LogoCard';

export function BusinessScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { formatPercent } = useFormatters();
  const { businessStore } = useStores();
  const profile = useStore(businessStore, (state) => state.profile);
  const readOnly = useAccess().tradeTools !== 'editable';

  const name = useTextField(profile.name, TEXT_RULES.businessName);
  const phone = useTextField(profile.phone, TEXT_RULES.phone);
  const email = useTextField(profile.email, TEXT_RULES.email);
  const address = useTextField(profile.address, TEXT_RULES.address);
  const markup = useNumberField(profile.defaultMarkupPct, MARKUP_RULE, t('business.markupEmpty'));
  const terms = useTextField(profile.terms, TEXT_RULES.terms);
  const fields = { name, phone, email, address, markup, terms };
  const leaveScreen = useDiscardGuard(Object.values(fields).some((field) => field.isDirty));

  const { submit, isBusy } = useSubmitAction(async () => {
    const values = submitFields(fields);
    if (!values) return;
    const { markup: defaultMarkupPct, ...details } = values;
    await businessStore.saveDetails({ ...details, defaultMarkupPct });
    playSuccessHaptic();
    showToast(t('business.saved'));
    leaveScreen(goBack);
  });

  return (
    <Screen
      header={<Header title={t('features.business.title')} />}
      footer={!readOnly && <Button label={t('actions.save')} isBusy={isBusy} onPress={submit} />}
    >
      {readOnly && <PlanNotice />}
      <LogoCard isEditable={!readOnly} />
      <SectionTitle>{t('business.detailsTitle')}</SectionTitle>
      <Card>
        <TextField
          label={t('business.name')}
          autoCapitalize="words"
          readOnly={readOnly}
          {...name.inputProps}
        />
        <TextField
          isOptional
          label={t('business.phone')}
          inputMode="tel"
          autoComplete="tel"
          readOnly={readOnly}
          {...phone.inputProps}
        />
        <TextField
          isOptional
          label={t('business.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          readOnly={readOnly}
          {...email.inputProps}
        />
        <TextField
          isOptional
          multiline
          label={t('business.address')}
          autoCapitalize="words"
          readOnly={readOnly}
          {...address.inputProps}
        />
      </Card>
      <Deferred>
        <SectionTitle>{t('business.defaultsTitle')}</SectionTitle>
        <Card>
          <NumberField
            label={t('business.markup')}
            suffix="%"
            selectTextOnFocus
            hint={t('business.markupHint', {
              percent: formatPercent(snapMarkup(markup.value ?? profile.defaultMarkupPct) / 100),
            })}
            readOnly={readOnly}
            {...markup.inputProps}
          />
          <TextField
            isOptional
            multiline
            label={t('business.terms')}
            hint={t('business.termsHint')}
            readOnly={readOnly}
            {...terms.inputProps}
          />
        </Card>
      </Deferred>
    </Screen>
  );
}
