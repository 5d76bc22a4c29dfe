import { ArticleScreen } from '@/components/settings/ArticleScreen';

export default function SourcesRoute() {
  return <ArticleScreen name="sources" />;
}
