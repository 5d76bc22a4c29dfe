export { CountryStep as default } from '@/components/wizard/CountryStep';
