export { WizardLayout as default } from '@/components/wizard/WizardLayout';
