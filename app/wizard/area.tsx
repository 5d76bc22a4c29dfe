export { AreaStep as default } from '@/components/wizard/AreaStep';
