import { ArticleScreen } from '@/components/settings/ArticleScreen';

export default function TermsRoute() {
  return <ArticleScreen name="terms" />;
}
