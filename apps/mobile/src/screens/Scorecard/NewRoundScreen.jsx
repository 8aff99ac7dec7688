import { Page } from '../../components/Page';

export function NewRoundScreen() {
  return <Page title="NewRound" />;
}
