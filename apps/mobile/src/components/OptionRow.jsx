import { mdiCheckCircle, mdiCircleOutline } from '@mdi/js';
import { palette } from '../theme/tokens';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** One choice of several, as a row. */
export function OptionRow({ selected = false, ...props }) {
  const mark = selected ? (
    <Icon path={mdiCheckCircle} />
  ) : (
    <Icon path={mdiCircleOutline} color={palette.outline} />
  );

  return <ListRow role="radio" aria-checked={selected} right={mark} {...props} />;
}
