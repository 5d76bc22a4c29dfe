export { FinishStep as default } from '@/components/wizard/FinishStep';
