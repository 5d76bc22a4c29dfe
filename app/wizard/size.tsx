export { SizeStep as default } from '@/components/wizard/SizeStep';
