export { CategoryStep as default } from '@/components/wizard/CategoryStep';
