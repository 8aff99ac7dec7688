import { Page } from './Page';
import { QueryView } from './QueryView';

/** A titled page of skeleton or error until a query has data; then the page that `children` draws. */
export function AwaitedPage({ query, title, children }) {
  if (query.data) return children(query.data);

  return (
    <Page title={title}>
      <QueryView query={query} />
    </Page>
  );
}
