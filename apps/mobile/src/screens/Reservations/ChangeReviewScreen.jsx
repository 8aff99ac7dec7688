import { Page } from '../../components/Page';

export function ChangeReviewScreen() {
  return <Page title="ChangeReview" />;
}
