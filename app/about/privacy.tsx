import { ArticleScreen } from '@/components/settings/ArticleScreen';

export default function PrivacyRoute() {
  return <ArticleScreen name="privacy" />;
}
