import { FeatureGate } from '@/components/access/FeatureGate';
import { BusinessScreen } from '@/components/business/BusinessScreen';

export default function BusinessRoute() {
  return (
    <FeatureGate feature="business">
      <BusinessScreen />
    </FeatureGate>
  );
}
